#pragma once

#include <vector>

#include "effort.h"
#include "noise_floor.h"
#include "subtraction.h"
#include "word_finder.h"

namespace hamdigi {

/// One request's work: search, decode and subtract, then again wherever that changed the spectrum.
class Pipeline {
 public:
  Pipeline(Window& window, const DecodeRequest& request, const DecodeHandler& on_decode);

  /// False if the request's `should_stop` cut it short.
  bool run();

 private:
  [[nodiscard]] float offset_hz_of(Position at) const { return at.tone0 * mode_.tone_spacing_hz(); }
  [[nodiscard]] float dt_s_of(Position at) const { return request_.start_s + at.start * mode_.symbol_s() - kFirstSyncS; }
  [[nodiscard]] Position position_of(float offset_hz, float dt_s) const;
  [[nodiscard]] Region region_of(Range offset_hz) const;
  [[nodiscard]] bool should_stop();

  void subtract_known();
  void decode_region(const Region& region);
  [[nodiscard]] std::vector<Candidate> search(const Region& region, std::size_t first_change);
  [[nodiscard]] float expectation_at(Position at) const;
  /// Whether a signal from `signals_[first]` on, subtracted between these frequencies, reaches into them.
  [[nodiscard]] bool changed_near(float low_tone, float high_tone, std::size_t first) const;
  void refit_neighbours(std::size_t first_new);

  void try_candidate(const Candidate& candidate);
  [[nodiscard]] bool is_echo_of_decode(const Signal& signal) const;

  Window& window_;
  const ModeSpec& mode_;
  const DecodeRequest& request_;
  const DecodeHandler& on_decode_;
  const Effort effort_;
  const Priors priors_;
  Demodulator demodulator_;
  WordFinder finder_;
  Subtractor subtractor_;
  NoiseFloor noise_;
  Strip strip_;
  std::vector<Signal> signals_;
  bool stopped_ = false;
};

}  // namespace hamdigi
