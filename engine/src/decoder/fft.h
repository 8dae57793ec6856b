#pragma once

#include <map>
#include <new>
#include <vector>

#include "simd.h"

struct PFFFT_Setup;

namespace hamdigi {

/// 32-bit systems align the heap's blocks to 8 bytes only.
template <typename T>
struct VecAllocator {
  using value_type = T;
  VecAllocator() = default;
  template <typename Other>
  VecAllocator(const VecAllocator<Other>&) {}
  T* allocate(std::size_t count) { return static_cast<T*>(::operator new (count * sizeof(T), std::align_val_t{16})); }
  void deallocate(T* block, std::size_t) { ::operator delete (block, std::align_val_t{16}); }
  bool operator==(const VecAllocator&) const { return true; }
  bool operator!=(const VecAllocator&) const { return false; }
};

template <typename T>
using AlignedVector = std::vector<T, VecAllocator<T>>;

/// Unnormalised transforms of one size, whose only prime factors are 2, 3 and 5. Input and output may be the same
/// array. They must lie on 16-byte boundaries, as an `AlignedVector`'s do.
class Fft {
 public:
  enum class Kind { real, complex };

  /// `size` is a multiple of 32 for a real transform and of 16 for a complex one.
  Fft(int size, Kind kind);
  ~Fft();
  Fft(const Fft&) = delete;
  Fft& operator=(const Fft&) = delete;

  void forward(const Complex* in, Complex* out);
  void inverse(const Complex* in, Complex* out);
  /// Gives `size / 2` bins. The imaginary part of bin 0 holds the Nyquist bin.
  void forward(const float* in, Complex* out);

 private:
  PFFFT_Setup* setup_;
  AlignedVector<float> work_;
};

/// Makes each plan once.
class FftPlans {
 public:
  Fft& complex(int size) { return complex_.try_emplace(size, size, Fft::Kind::complex).first->second; }

  /// Real transforms span a whole window and take megabytes, so only the latest few are kept.
  Fft& real(int size) {
    if (real_.size() >= 3 && real_.count(size) == 0) real_.clear();
    return real_.try_emplace(size, size, Fft::Kind::real).first->second;
  }

 private:
  std::map<int, Fft> complex_, real_;
};

}  // namespace hamdigi
