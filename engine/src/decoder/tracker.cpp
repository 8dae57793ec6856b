#include "tracker.h"

#include <algorithm>
#include <cmath>

namespace hamdigi {

namespace {
/// The shape of heavy-tailed noise, a Student distribution.
constexpr float kTailPower = 2.5f;  // At 5: off-air -10.
constexpr float kTailScale = 3.0f;  // Flat.
}  // namespace

void Tracker::start(const ModeSpec& mode, const Cells& cells, const Pilots& pilots, const Channels& channels) {
  mode_ = &mode, cells_ = &cells, channels_ = channels;
  power_ = splat(cells.signal_power);
  known_tone_ = pilots;

  // The chain rule gives the evidence: the pilots first, then each data symbol given them and the data before it.
  evidence_ = channels.log_prior;
  GainFilter filter(power_);
  for (int n = mode.symbol_count - 1; n >= 0; n--) {
    const float time = n - mode.middle_symbol();
    turn_[n] = phasor(time * (channels.offset + 0.5f * time * channels.drift));
    const int tone = known_tone_[n];
    seen_[n] = tone < 0 ? Observation{} : observation_of(n, tone);
    if (tone >= 0) evidence_ += cell_evidence(filter.gain(), cell(n, tone), cells.weight[n][tone]);
    after_[n] = filter;
    filter.advance(seen_[n], *channels.fading, power_);
  }
  filter = GainFilter(power_);
  for (int n = 0; n < mode.symbol_count; n++) {
    before_[n] = filter;
    gains_[n] = gain_between(filter, after_[n], power_);
    if (known_tone_[n] < 0) evidence_ += observe_data(n, gains_[n]);
    filter.advance(seen_[n], *channels.fading, power_);
  }
}

void Tracker::refine() {
  GainFilter filter(power_);
  for (int n = mode_->symbol_count - 1; n >= 0; n--) {
    after_[n] = filter;
    if (known_tone_[n] < 0) observe_data(n, gain_between(before_[n], filter, power_));
    filter.advance(seen_[n], *channels_.fading, power_);
  }
  filter = GainFilter(power_);
  for (int n = 0; n < mode_->symbol_count; n++) {
    before_[n] = filter;
    gains_[n] = gain_between(filter, after_[n], power_);
    if (known_tone_[n] < 0) observe_data(n, gains_[n]);
    filter.advance(seen_[n], *channels_.fading, power_);
  }
}

Observation Tracker::observation_of(int n, int tone) const {
  const Vec weight = splat(cells_->weight[n][tone]);
  return {cell(n, tone) * weight, weight};
}

Vec Tracker::observe_data(int n, const Gain& gain) {
  const int tones = mode_->tone_count;
  const ComplexVec expected = gain.mean * turn_[n];
  Vec exponent[kMaxTones], shrink[kMaxTones], top = splat(-1e30f);
  ComplexVec error[kMaxTones];
  for (int tone = 0; tone < tones; tone++) {
    const Complex y = cells_->at(n, tone);
    const float weight = cells_->weight[n][tone];
    error[tone] = splat(y) - expected;
    shrink[tone] = 1.0f / (1.0f + gain.variance * weight);
    exponent[tone] = weight * (power_of(y) - norm(error[tone]) * shrink[tone]);
    top = vmax(top, exponent[tone]);
  }

  // The mean and variance of the gain's correction, over the tones.
  Vec total{}, spread{};
  ComplexVec correction{};
  for (int tone = 0; tone < tones; tone++) {
    const Vec likelihood = shrink[tone] * vexp(exponent[tone] - top);
    const ComplexVec step = error[tone] * (1.0f - shrink[tone]);
    total += likelihood;
    correction = correction + step * likelihood;
    spread += likelihood * (gain.variance * shrink[tone] + norm(step));
  }
  const Vec share = 1.0f / total;
  correction = correction * share;
  const Vec variance = vmax(spread * share - norm(correction), gain.variance * 1e-4f);

  const Vec prior_precision = 1.0f / gain.variance;
  const Vec precision = vmax(1.0f / variance - prior_precision, Vec{});
  seen_[n] = {gain.mean * precision + correction * conj(turn_[n]) * (prior_precision + precision), precision};
  return top + vlog(total / static_cast<float>(tones));
}

Vec Tracker::evidence_of(const Tones& tones) const {
  Vec evidence = channels_.log_prior;
  GainFilter filter(power_);
  for (int n = 0; n < mode_->symbol_count; n++) {
    evidence += cell_evidence(filter.gain(), cell(n, tones[n]), cells_->weight[n][tones[n]]);
    filter.advance(observation_of(n, tones[n]), *channels_.fading, power_);
  }
  return evidence;
}

void Tracker::tone_probabilities(int lane, Noise noise, ToneTable& out) const {
  for (int n = 0; n < mode_->symbol_count; n++) {
    const ComplexVec expected = splat(lane_of(gains_[n].mean * turn_[n], lane));
    float metric[kMaxTones] = {};
    for (int tone = 0; tone < mode_->tone_count; tone += kLanes) {
      const ComplexVec y = cells_->from(n, tone);
      const Vec weight = load(&cells_->weight[n][tone]), shrink = 1.0f / (1.0f + gains_[n].variance[lane] * weight);
      const Vec as_noise = weight * norm(y), as_signal = weight * norm(y - expected) * shrink;
      const Vec fit = noise == Noise::gaussian ? as_noise - as_signal
                                               : kTailPower * vlog((kTailScale + as_noise) / (kTailScale + as_signal));
      store(metric + tone, fit + vlog(shrink));
    }
    normalise_log_probabilities(metric, mode_->tone_count, out[n].data());
  }
}

float Tracker::timing_error(int lane) const {
  // A signal that is d symbols late has tone k turned by -k d cycles: this is one Newton step on that phase slope.
  ToneTable probability;
  tone_probabilities(lane, Noise::gaussian, probability);
  float slope = 0, curvature = 1e-3f;
  for (int n = 0; n < mode_->symbol_count; n++) {
    const Complex expected = std::conj(lane_of(gains_[n].mean * turn_[n], lane));
    for (int tone = 0; tone < mode_->tone_count; tone++) {
      const float share = known_tone_[n] < 0 ? probability[n][tone] : known_tone_[n] == tone;
      const Complex match = times(cells_->at(n, tone), expected) * (share * cells_->weight[n][tone]);
      const float lever = tone - mode_->middle_tone();
      slope += lever * match.imag();
      curvature += lever * lever * match.real();
    }
  }
  return -std::atan2(slope * mode_->middle_tone(), std::max(curvature, 1e-3f)) / (kTwoPi * mode_->middle_tone());
}

}  // namespace hamdigi
