#pragma once

#include "window.h"

namespace hamdigi {

/// Converts between the decoder's own units and a request's offset and DT.
class Axes {
 public:
  /// `start_s` is as in `DecodeRequest`.
  Axes(const ModeSpec& mode, float start_s) : mode_(mode), start_s_(start_s) {}

  [[nodiscard]] float offset_hz_of(Position at) const { return at.tone0 * mode_.tone_spacing_hz(); }
  [[nodiscard]] float dt_s_of(Position at) const { return start_s_ + at.start * mode_.symbol_s() - kFirstSyncS; }
  [[nodiscard]] Position position_of(float offset_hz, float dt_s) const {
    return {offset_hz / mode_.tone_spacing_hz(), (dt_s + kFirstSyncS - start_s_) / mode_.symbol_s()};
  }

 private:
  const ModeSpec& mode_;
  float start_s_;
};

}  // namespace hamdigi
