#include "fft.h"

#include <pffft.h>

namespace hamdigi {

namespace {
const float* floats(const void* data) { return static_cast<const float*>(data); }
float* floats(void* data) { return static_cast<float*>(data); }
}  // namespace

Fft::Fft(int size, Kind kind)
    : setup_(pffft_new_setup(size, kind == Kind::real ? PFFFT_REAL : PFFFT_COMPLEX)),
      work_(kind == Kind::real ? size : 2 * size) {}

Fft::~Fft() { pffft_destroy_setup(setup_); }

void Fft::forward(const Complex* in, Complex* out) { forward(floats(in), out); }

void Fft::forward(const float* in, Complex* out) {
  pffft_transform_ordered(setup_, in, floats(out), work_.data(), PFFFT_FORWARD);
}

void Fft::inverse(const Complex* in, Complex* out) {
  pffft_transform_ordered(setup_, floats(in), floats(out), work_.data(), PFFFT_BACKWARD);
}

}  // namespace hamdigi
