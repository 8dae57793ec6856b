#pragma once

#include <optional>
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
  [[nodiscard]] float dt_s_of(Position at) const {
    return request_.start_s + at.start * mode_.symbol_s() - kFirstSyncS;
  }
  [[nodiscard]] Position position_of(float offset_hz, float dt_s) const;
  [[nodiscard]] Region region_of(Range offset_hz) const;
  [[nodiscard]] bool is_expected(Position at) const { return priors_.expect_station_at(offset_hz_of(at), dt_s_of(at)); }
  [[nodiscard]] bool should_stop();

  void subtract_known();
  void decode_region(const Region& region);
  /// Best first. With `first_change`, only near the signals from that index on.
  [[nodiscard]] std::vector<Candidate> search(const Region& region, std::optional<std::size_t> first_change);
  /// Whether a signal from `signals_[first]` on overlaps one whose lowest tone lies between these frequencies.
  [[nodiscard]] bool changed_near(float low_tone, float high_tone, std::size_t first) const;
  void refit_neighbours(std::size_t first_new);

  void match_replies();
  [[nodiscard]] std::optional<Codeword> find_word();
  [[nodiscard]] std::optional<Codeword> decode_candidate(const Candidate& candidate);
  void take(const Codeword& word);
  [[nodiscard]] bool is_residue(const Signal& signal) const;

  Window& window_;
  const ModeSpec& mode_;
  const DecodeRequest& request_;
  const DecodeHandler& on_decode_;
  const Effort effort_;
  const Priors priors_;
  const Pilots sync_pilots_;
  Demodulator demodulator_;
  WordFinder finder_;
  Subtractor subtractor_;
  NoiseFloor noise_;
  Strip strip_;
  std::vector<Signal> signals_;
  bool stopped_ = false;
};

}  // namespace hamdigi
