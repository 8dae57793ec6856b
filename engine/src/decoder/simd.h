#pragma once

#include <algorithm>
#include <cmath>
#include <complex>
#include <cstdint>
#include <cstring>

namespace hamdigi {

constexpr float kTwoPi = 6.28318530718f;
constexpr int kLanes = 4;

/// Four floats: one NEON or SSE register. Comparisons give an `IntVec` of all ones or zeros per lane.
using Vec = float __attribute__((vector_size(16)));
using IntVec = std::int32_t __attribute__((vector_size(16)));

/// Picks four of the eight lanes of `a` and `b`. Before version 12, g++ has only its own spelling of this.
template <int... kPicks>
Vec shuffle(Vec a, Vec b) {
#if defined(__clang__)
  return __builtin_shufflevector(a, b, kPicks...);
#else
  return __builtin_shuffle(a, b, IntVec{kPicks...});
#endif
}

inline void transpose(Vec& a, Vec& b, Vec& c, Vec& d) {
  const Vec ab_low = shuffle<0, 4, 1, 5>(a, b), ab_high = shuffle<2, 6, 3, 7>(a, b);
  const Vec cd_low = shuffle<0, 4, 1, 5>(c, d), cd_high = shuffle<2, 6, 3, 7>(c, d);
  a = shuffle<0, 1, 4, 5>(ab_low, cd_low), b = shuffle<2, 3, 6, 7>(ab_low, cd_low);
  c = shuffle<0, 1, 4, 5>(ab_high, cd_high), d = shuffle<2, 3, 6, 7>(ab_high, cd_high);
}

inline Vec splat(float x) { return Vec{x, x, x, x}; }
inline Vec load(const float* from) {
  Vec v;
  std::memcpy(&v, from, sizeof v);
  return v;
}
inline void store(float* to, Vec v) { std::memcpy(to, &v, sizeof v); }
inline IntVec bits_of(Vec v) { return reinterpret_cast<IntVec>(v); }
inline Vec from_bits(IntVec v) { return reinterpret_cast<Vec>(v); }

inline Vec vmax(Vec a, Vec b) { return a > b ? a : b; }
inline Vec vmin(Vec a, Vec b) { return a < b ? a : b; }
inline float sum_of(Vec v) { return (v[0] + v[1]) + (v[2] + v[3]); }
inline int best_lane(Vec v) {
  int best = 0;
  for (int lane = 1; lane < kLanes; lane++) best = v[lane] > v[best] ? lane : best;
  return best;
}
inline float max_of(Vec v) {
  const Vec pairs = vmax(v, shuffle<2, 3, 0, 1>(v, v));
  return vmax(pairs, shuffle<1, 0, 3, 2>(pairs, pairs))[0];
}

/// For magnitudes below 2^22: adding 1.5 * 2^23 pushes the fraction out of the mantissa.
inline Vec vround(Vec x) { return (x + 12582912.0f) - 12582912.0f; }

/// Good to 1e-4. Results stop at e^-40, so that products of them stay clear of slow denormal numbers.
inline Vec vexp(Vec x) {
  const Vec octaves = vmin(vmax(x, splat(-40)), splat(80)) * 1.44269504f;
  const Vec whole = vround(octaves), f = octaves - whole;
  const Vec fraction = 1.0f + f * (0.69328293f + f * (0.24221097f + f * 0.05500893f));
  return from_bits(bits_of(fraction) + __builtin_convertvector(whole, IntVec) * (1 << 23));
}

/// Good to 1e-4, for positive numbers.
inline Vec vlog(Vec x) {
  const IntVec octaves = (bits_of(x) - 0x3f3504f3) >> 23;
  const Vec mantissa = from_bits(bits_of(x) - octaves * (1 << 23));
  const Vec t = (mantissa - 1.0f) / (mantissa + 1.0f);
  return __builtin_convertvector(octaves, Vec) * 0.69314718f + t * (2.0f + t * t * 0.6764f);
}

/// Where a parabola through three values peaks, in steps from the middle one.
inline float peak_shift(float before, float peak, float after) {
  return std::clamp(0.5f * (after - before) / std::max(2 * peak - before - after, 1e-9f), -0.5f, 0.5f);
}

/// ln(exp(a) + exp(b)).
inline float log_of_sum(float a, float b) { return (a > b ? a : b) + std::log1p(std::exp(-std::abs(a - b))); }

/// Turns `count` log-likelihoods, a multiple of four, into probabilities that add up to 1.
inline void normalise_log_probabilities(const float* metric, int count, float* probability) {
  Vec top = load(metric), total{};
  for (int i = kLanes; i < count; i += kLanes) top = vmax(top, load(metric + i));
  for (int i = 0; i < count; i += kLanes) {
    const Vec likelihood = vexp(load(metric + i) - max_of(top));
    store(probability + i, likelihood);
    total += likelihood;
  }
  for (int i = 0; i < count; i += kLanes) store(probability + i, load(probability + i) / sum_of(total));
}

/// Four complex numbers.
struct ComplexVec {
  Vec re, im;
};

inline ComplexVec operator+(ComplexVec a, ComplexVec b) { return {a.re + b.re, a.im + b.im}; }
inline ComplexVec operator-(ComplexVec a, ComplexVec b) { return {a.re - b.re, a.im - b.im}; }
inline ComplexVec operator*(ComplexVec a, Vec b) { return {a.re * b, a.im * b}; }
inline ComplexVec operator*(ComplexVec a, ComplexVec b) {
  return {a.re * b.re - a.im * b.im, a.re * b.im + a.im * b.re};
}
inline ComplexVec conj(ComplexVec a) { return {a.re, -a.im}; }
inline Vec norm(ComplexVec a) { return a.re * a.re + a.im * a.im; }

/// exp(2 pi j turns), good to 1e-5.
inline ComplexVec phasor(Vec turns) {
  const Vec half = (turns - vround(turns)) * (kTwoPi / 2), h2 = half * half;
  const Vec sine = half * (0.9999966f + h2 * (-0.16664824f + h2 * (0.00830629f - h2 * 0.00018363f)));
  const Vec cosine = 0.9999933f + h2 * (-0.4999124f + h2 * (0.0414877f - h2 * 0.0012712f));
  return {1.0f - 2.0f * sine * sine, 2.0f * sine * cosine};
}

using Complex = std::complex<float>;

/// The plain product: `std::complex` calls a library routine to sort out infinities.
inline Complex times(Complex a, Complex b) {
  return {a.real() * b.real() - a.imag() * b.imag(), a.real() * b.imag() + a.imag() * b.real()};
}
inline float power_of(Complex a) { return a.real() * a.real() + a.imag() * a.imag(); }
inline ComplexVec splat(Complex x) { return {splat(x.real()), splat(x.imag())}; }
inline Complex lane_of(ComplexVec v, int lane) { return {v.re[lane], v.im[lane]}; }
inline Complex sum_of(ComplexVec v) { return {sum_of(v.re), sum_of(v.im)}; }

inline ComplexVec load(const Complex* from) {
  const Vec a = load(reinterpret_cast<const float*>(from)), b = load(reinterpret_cast<const float*>(from + 2));
  return {shuffle<0, 2, 4, 6>(a, b), shuffle<1, 3, 5, 7>(a, b)};
}
inline void store(Complex* to, ComplexVec v) {
  store(reinterpret_cast<float*>(to), shuffle<0, 4, 1, 5>(v.re, v.im));
  store(reinterpret_cast<float*>(to + 2), shuffle<2, 6, 3, 7>(v.re, v.im));
}

/// The lanes' indices, from `first` on.
inline Vec count_from(int first) { return Vec{0, 1, 2, 3} + static_cast<float>(first); }

}  // namespace hamdigi
