#include "window.h"

#include <algorithm>
#include <cmath>

namespace hamdigi {

namespace {

/// No mixture of signals and noise peaks this far above its RMS level; a static crash does.
constexpr float kClipLevel = 6.0f;  // At 3: off-air -8.

/// Leaves room for a ramp, so that a signal at one end does not wrap into the other. Few sizes mean few FFT plans.
int padded_symbols(std::size_t count, const ModeSpec& mode) {
  const int needed = static_cast<int>(count) / mode.symbol_samples + 2;
  for (const int size : {96, 128, 160, 192, 288}) {
    if (size >= needed) return size;
  }
  return kMaxWindowSymbols;
}

/// Scales the audio to an RMS level of 1 and clips impulses, until clipping no longer lowers the level.
void normalise(AlignedVector<float>& audio, std::size_t heard_count) {
  for (int round = 0; round < 4; round++) {
    double energy[kLanes] = {};
    for (std::size_t i = 0; i < audio.size(); i += kLanes) {
      for (int lane = 0; lane < kLanes; lane++) energy[lane] += double{audio[i + lane]} * audio[i + lane];
    }
    const double rms = std::sqrt((energy[0] + energy[1] + energy[2] + energy[3]) / heard_count);
    if (round > 0 && rms > 0.9) return;
    const Vec scale = splat(static_cast<float>(1 / rms));
    for (std::size_t i = 0; i < audio.size(); i += kLanes) {
      store(&audio[i], vmin(vmax(load(&audio[i]) * scale, splat(-kClipLevel)), splat(kClipLevel)));
    }
  }
}

}  // namespace

float mean_error(const TuningError& error, float start, float symbols) {
  const int count = static_cast<int>(symbols * kTuningSteps);
  float sum = 0;
  for (int i = 0; i < count; i++) {
    sum += error[static_cast<std::size_t>(std::clamp(start * kTuningSteps + i, 0.0f, error.size() - 1.0f))];
  }
  return sum / count;
}

Window::Window(const ModeSpec& mode, const float* samples, std::size_t count, FftPlans& plans)
    : mode_(mode), plans_(plans), symbols_(padded_symbols(count, mode)) {
  AlignedVector<float> audio(static_cast<std::size_t>(symbols_) * mode.symbol_samples);
  std::transform(samples, samples + std::min(count, audio.size()), audio.begin(),
                 [](float x) { return std::abs(x) > 1e-30f && std::abs(x) < 1e30f ? x : 0.0f; });

  const int block_samples = mode.symbol_samples / kBlocksPerSymbol;
  heard_before_.push_back(0);
  for (auto block = audio.begin(); block != audio.end(); block += block_samples) {
    heard_before_.push_back(heard_before_.back() +
                            std::any_of(block, block + block_samples, [](float x) { return x != 0; }));
  }
  if (heard_before_.back() == 0) return;

  normalise(audio, static_cast<std::size_t>(heard_before_.back()) * block_samples);
  spectrum_.resize(audio.size() / 2);
  plans.real(static_cast<int>(audio.size())).forward(audio.data(), spectrum_.data());
  spectrum_[0] = 0;
  const float scale = 1.0f / static_cast<float>(audio.size());
  for (Complex& bin : spectrum_) bin *= scale;
}

namespace {

/// Visits the band's bins in two runs, those below 0 Hz and the rest, as (bin of the window, index in the band, count).
template <typename Visit>
void for_each_run(const Baseband& band, int window_bins, Visit visit) {
  const int size = static_cast<int>(band.samples.size());
  const auto run = [&](int from, int to, int bin_of_index_0) {
    from = std::max(from, 0), to = std::min(to, window_bins);
    if (from < to) visit(from, from - bin_of_index_0, to - from);
  };
  run(band.first_bin, band.zero_bin, band.zero_bin - size);
  run(band.zero_bin, band.first_bin + size, band.zero_bin);
}

}  // namespace

void Window::extract(float zero_tone, float below, int width, Baseband& out) const {
  out.samples_per_symbol = width;
  out.zero_bin = static_cast<int>(std::lround(zero_tone * symbols_));
  out.first_bin = out.zero_bin - static_cast<int>(below * symbols_);
  const int size = width * symbols_;
  out.samples.resize(size);
  if (out.first_bin < 0 || out.first_bin + size > static_cast<int>(spectrum_.size())) out.samples.assign(size, 0);
  for_each_run(out, static_cast<int>(spectrum_.size()),
               [&](int bin, int index, int count) { std::copy_n(&spectrum_[bin], count, &out.samples[index]); });
  plans_.complex(size).inverse(out.samples.data(), out.samples.data());
}

float Window::power_of_bins(int first, int count) const {
  const int end = std::min(first + count, static_cast<int>(spectrum_.size()));
  int bin = std::max(first, 0);
  Vec sum{};
  for (; bin + kLanes <= end; bin += kLanes) sum += norm(load(&spectrum_[bin]));
  for (; bin < end; bin++) sum[0] += power_of(spectrum_[bin]);
  return sum_of(sum);
}

int Window::loudest_bin(int first, int count) const {
  const int end = std::min(first + count, static_cast<int>(spectrum_.size()));
  Vec top{};
  IntVec top_bin{};
  for (int bin = std::max(first, 0); bin + kLanes <= end; bin += kLanes) {
    const Vec power = norm(load(&spectrum_[bin]));
    top_bin = power > top ? IntVec{0, 1, 2, 3} + bin : top_bin;
    top = vmax(power, top);
  }
  return top_bin[best_lane(top)];
}

void Window::retune(const TuningError& error) {
  // The spectrum has positive frequencies only, so its inverse is a complex signal that can be turned.
  const int size = static_cast<int>(spectrum_.size()), step_samples = mode_.symbol_samples / (2 * kTuningSteps);
  Fft& fft = plans_.complex(size);
  fft.inverse(spectrum_.data(), spectrum_.data());
  const Vec scale = splat(1.0f / size);
  Complex* sample = spectrum_.data();
  float turns = 0;
  for (const float tones : error) {
    const float rate = -tones / (kTuningSteps * step_samples);
    for (int i = 0; i < step_samples; i += kLanes, sample += kLanes) {
      store(sample, load(sample) * phasor(turns + rate * count_from(i)) * scale);
    }
    turns = std::fmod(turns + rate * step_samples, 1.0f);
  }
  fft.forward(spectrum_.data(), spectrum_.data());
}

void Window::to_spectrum(Baseband& band) const {
  plans_.complex(static_cast<int>(band.samples.size())).forward(band.samples.data(), band.samples.data());
}

void Window::add(const Baseband& spectrum, float factor) {
  const float scale = factor / static_cast<float>(spectrum.samples.size());
  for_each_run(spectrum, static_cast<int>(spectrum_.size()), [&](int bin, int index, int count) {
    for (int i = 0; i < count; i++) spectrum_[bin + i] += scale * spectrum.samples[index + i];
  });
}

}  // namespace hamdigi
