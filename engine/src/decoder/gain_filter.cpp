#include "gain_filter.h"

#include <cmath>

namespace hamdigi {

Fading::Fading(const ModeSpec& mode, Vec spread_hz) : spread_tones(spread_hz * mode.symbol_s()) {
  for (int lane = 0; lane < kLanes; lane++) {
    const double radians = kRadiansPerSpread * spread_tones[lane], ringing = std::sqrt(1.0 - kDamping * kDamping);
    const double decay = std::exp(-kDamping * radians);
    const double cosine = decay * std::cos(ringing * radians), sine = decay * std::sin(ringing * radians) / ringing;
    const double a = cosine + kDamping * sine, d = cosine - kDamping * sine;
    f00[lane] = static_cast<float>(a);
    f01[lane] = static_cast<float>(sine);
    f10[lane] = static_cast<float>(-sine);
    f11[lane] = static_cast<float>(d);
    // The process is stationary: Q = I - F F'.
    q00[lane] = static_cast<float>(1 - a * a - sine * sine);
    q01[lane] = static_cast<float>(sine * (a - d));
    q11[lane] = static_cast<float>(1 - d * d - sine * sine);
  }
}

}  // namespace hamdigi
