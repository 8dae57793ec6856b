#pragma once

#include <cstddef>
#include <vector>

#include "fft.h"
#include "mode.h"

namespace hamdigi {

/// Where a signal lies. Within the decoder, time counts in symbols and frequency in tone spacings.
struct Position {
  float tone0;  // Frequency of the lowest tone.
  float start;  // From the window's first sample to the first sync symbol.
};

inline Position operator+(Position a, Position b) { return {a.tone0 + b.tone0, a.start + b.start}; }

using PerSymbol = std::array<Complex, kMaxSymbols>;

/// A rectangle of time and frequency.
struct Region {
  Position low, high;

  /// Also where a bound is not a number.
  [[nodiscard]] bool is_empty() const { return !(low.tone0 < high.tone0 && low.start < high.start); }
  [[nodiscard]] bool contains(Position at) const {
    return at.tone0 >= low.tone0 && at.tone0 <= high.tone0 && at.start >= low.start && at.start <= high.start;
  }
};

/// A narrow band of the window as complex samples. They span the whole window and wrap around.
struct Baseband {
  AlignedVector<Complex> samples;
  int samples_per_symbol = 0;
  int zero_bin = 0;   // The bin of the window's spectrum that lies at 0 Hz.
  int first_bin = 0;  // The lowest bin of the band.
};

/// How far a receiver's tuning has raised all frequencies, in tone spacings, in each step of the window.
using TuningError = std::vector<float>;
constexpr int kTuningSteps = 4;  // In a symbol.

/// The mean error over `symbols` from `start` on. Beyond the window's ends it stays as it is there.
[[nodiscard]] float mean_error(const TuningError& error, float start, float symbols);

/// Two slots of FT4, with their padding.
constexpr int kMaxWindowSymbols = 320;

/// The front end: one window of audio, held as a single spectrum that subtraction edits in place.
class Window {
 public:
  Window(const ModeSpec& mode, const float* samples, std::size_t count, FftPlans& plans);

  [[nodiscard]] const ModeSpec& mode() const { return mode_; }
  [[nodiscard]] FftPlans& plans() const { return plans_; }
  /// The window's length with its padding, which is also the number of bins per tone spacing.
  [[nodiscard]] int symbols() const { return symbols_; }
  [[nodiscard]] bool is_silent() const { return spectrum_.empty(); }
  /// The share, from 0 to 1, of the symbol beginning at `start` for which there is audio.
  [[nodiscard]] float heard(float start) const {
    // Rounds down, for any start that does not lie wholly before the window.
    const int end = static_cast<int>((start + 1) * kBlocksPerSymbol + 0.5f);
    const auto before = [&](int block) { return heard_before_[std::clamp(block, 0, symbols_ * kBlocksPerSymbol)]; };
    return static_cast<float>(before(end) - before(end - kBlocksPerSymbol)) / kBlocksPerSymbol;
  }

  [[nodiscard]] bool is_wholly_heard(float start) const { return heard(start) == 1; }
  [[nodiscard]] bool is_heard_at(float time) const {
    const int block = static_cast<int>(time * kBlocksPerSymbol);
    return heard_before_[block + 1] > heard_before_[block];
  }
  /// Of a run of the spectrum's bins, which may reach beyond its ends.
  [[nodiscard]] float power_of_bins(int first, int count) const;
  [[nodiscard]] int loudest_bin(int first, int count) const;

  /// Cuts out `width` tone spacings, `below` of them under `zero_tone`, which goes to 0 Hz as nearly as the bins allow.
  void extract(float zero_tone, float below, int width, Baseband& out) const;
  [[nodiscard]] float zero_tone_of(const Baseband& band) const { return static_cast<float>(band.zero_bin) / symbols_; }
  /// Turns a band's samples into their spectrum, as `add` takes it.
  void to_spectrum(Baseband& band) const;
  void add(const Baseband& spectrum, float factor);
  /// Takes the error out of all frequencies.
  void retune(const TuningError& error);

 private:
  static constexpr int kBlocksPerSymbol = 8;

  const ModeSpec& mode_;
  FftPlans& plans_;
  int symbols_;
  AlignedVector<Complex> spectrum_;
  std::vector<int> heard_before_;  // How many of the blocks before each one hold audio.
};

}  // namespace hamdigi
