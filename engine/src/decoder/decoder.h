#pragma once

#include <cstddef>
#include <cstdint>
#include <functional>
#include <memory>
#include <optional>
#include <vector>

#include "mode.h"

namespace hamdigi {

enum class Depth { fast, normal, deep };

/// The most audio that one request takes, in slots. What lies beyond is ignored.
constexpr float kMaxWindowSlots = 2;

struct Range {
  float min, max;
};

struct DecodeRequest {
  Mode mode = Mode::ft8;
  Depth depth = Depth::deep;
  /// When the first sample was heard, from the slot's start. Negative for a window that reaches into the slot before.
  float start_s = 0;
  /// Where to look for a signal's lowest tone.
  Range offset_hz{200, 3000};
  /// The mode's usual range when absent. A range one slot wide finds every burst that ignores the slots.
  std::optional<Range> dt_s;
  /// Signals near this offset are decoded and handed over before the rest of the band is searched.
  std::optional<float> priority_hz;
  /// Stops after the signals near `priority_hz`: a quick look for the partner's reply.
  bool priority_only = false;
  /// What is likely to be on the air, as core/decoding/ writes it. Empty or malformed bytes mean that nothing is known.
  /// They list what this slot has yielded already, which a further request subtracts and does not report again.
  std::vector<std::uint8_t> priors;
  /// Asked every few milliseconds, for a deadline or a cancellation. May be empty.
  std::function<bool()> should_stop;
};

struct Decode {
  Payload payload;
  float snr_db;     // Against the noise in 2500 Hz.
  float dt_s;       // From the slot's start to the first sync symbol, less `kFirstSyncS`.
  float offset_hz;  // Of the lowest tone.
};

using DecodeHandler = std::function<void(const Decode&)>;

/// Turns audio into payloads. Between calls it keeps FFT plans and the traces of signals that it could not decode
/// (traces.h), so give each receiver its own. It touches no clock, and belongs to one thread at a time.
class Decoder {
 public:
  Decoder();
  ~Decoder();

  /// `samples` are at `kSampleRateHz`, on any scale. The window may be incomplete: audio beyond its ends, runs of
  /// zeros and samples that are not finite count as not heard. Each payload goes to `on_decode` as it is found.
  /// Returns false if `should_stop` cut the work short.
  bool decode(const float* samples, std::size_t count, const DecodeRequest& request, const DecodeHandler& on_decode);

 private:
  struct Workspace;
  std::unique_ptr<Workspace> workspace_;
};

}  // namespace hamdigi
