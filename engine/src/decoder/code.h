#pragma once

#include <array>
#include <cstdint>

#include "mode.h"

namespace hamdigi {

constexpr int kPayloadBits = 77;
constexpr int kCodeBits = 174;
constexpr int kMaxDataSymbols = 87;

/// Six bits are a whole number of symbols in every mode, so tables indexed by them serve all modes alike.
constexpr int kChunkBits = 6;
constexpr int kChunks = kCodeBits / kChunkBits;
constexpr int kChunksPerWord = 5;
constexpr int kCodeWords = 6;

/// Payload, CRC and parity as they are sent, so scrambled where the mode scrambles.
struct Codeword {
  std::array<std::uint32_t, kCodeWords> words{};

  /// `count` bits from `first` on, first bit highest. They must lie within one chunk.
  [[nodiscard]] unsigned bits(int first, int count) const {
    return words[word_of(first)] >> shift_of(first, count) & ((1u << count) - 1);
  }
  void flip(int bit) { words[word_of(bit)] ^= 1u << shift_of(bit, 1); }
  Codeword operator^(const Codeword& other) const {
    Codeword sum;
    for (int i = 0; i < kCodeWords; i++) sum.words[i] = words[i] ^ other.words[i];
    return sum;
  }
  bool operator==(const Codeword& other) const { return words == other.words; }

  static int word_of(int bit) { return bit / (kChunkBits * kChunksPerWord); }
  static int shift_of(int first, int count) {
    return first / kChunkBits % kChunksPerWord * kChunkBits + kChunkBits - count - first % kChunkBits;
  }
};

/// For each data symbol, a number per value of its bits (not per tone).
using SymbolTable = std::array<std::array<float, kMaxTones>, kMaxDataSymbols>;

/// No symbol is trusted further than this: interference that went unnoticed must not veto the right word.
[[nodiscard]] inline float with_error_floor(const ModeSpec& mode, float probability) {
  constexpr float kFloor = 0.01f;  // Flat.
  return (1 - kFloor) * probability + kFloor / static_cast<float>(mode.tone_count);
}

/// ln of how much likelier the symbols make this word than random bits.
[[nodiscard]] float log_fit(const ModeSpec& mode, const SymbolTable& symbols, const Codeword& word);
/// The same for `count` symbols from `first` on.
[[nodiscard]] float log_fit(const ModeSpec& mode, const SymbolTable& symbols, const Codeword& word, int first,
                            int count);

/// The CRC is linear too, so it and the LDPC code make one (174, 77) code. Row i is the word of payload bit i alone.
[[nodiscard]] const std::array<Codeword, kPayloadBits>& generator_rows();

/// Whether CRC and parity are those of the word's payload.
[[nodiscard]] bool is_codeword(const Codeword& word);

[[nodiscard]] Codeword encode(const ModeSpec& mode, const Payload& payload);
[[nodiscard]] Payload payload_of(const ModeSpec& mode, const Codeword& word);
[[nodiscard]] Tones tones_of(const ModeSpec& mode, const Codeword& word);

/// `count` bits of a payload from `first` on, up to 32, first bit highest.
[[nodiscard]] inline std::uint32_t payload_bits(const Payload& payload, int first, int count) {
  const int end = first + count;
  std::uint64_t bytes = 0;
  for (int byte = first / 8; 8 * byte < end; byte++) bytes = bytes << 8 | payload[byte];
  return static_cast<std::uint32_t>(bytes >> (-end & 7) & ((std::uint64_t{1} << count) - 1));
}

}  // namespace hamdigi
