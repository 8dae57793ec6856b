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
constexpr int kChunksPerWord = 10;

/// Payload, CRC and parity as they are sent, so scrambled where the mode scrambles.
struct Codeword {
  std::array<std::uint64_t, 3> words{};

  /// `count` bits from `first` on, first bit highest. They must lie within one chunk.
  [[nodiscard]] unsigned bits(int first, int count) const {
    return static_cast<unsigned>(words[word_of(first)] >> shift_of(first, count)) & ((1u << count) - 1);
  }
  void flip(int bit) { words[word_of(bit)] ^= std::uint64_t{1} << shift_of(bit, 1); }
  Codeword operator^(const Codeword& other) const {
    return {{words[0] ^ other.words[0], words[1] ^ other.words[1], words[2] ^ other.words[2]}};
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
  constexpr float kFloor = 0.01f;
  return (1 - kFloor) * probability + kFloor / static_cast<float>(mode.tone_count);
}

/// ln of how much likelier the symbols make this word than random bits.
[[nodiscard]] float log_fit(const ModeSpec& mode, const SymbolTable& symbols, const Codeword& word);

/// The CRC is linear too, so it and the LDPC code make one (174, 77) code. Row i is the word of payload bit i alone.
[[nodiscard]] const std::array<Codeword, kPayloadBits>& generator_rows();

/// Whether CRC and parity are those of the word's payload.
[[nodiscard]] bool is_codeword(const Codeword& word);

[[nodiscard]] Codeword encode(const ModeSpec& mode, const Payload& payload);
[[nodiscard]] Payload payload_of(const ModeSpec& mode, const Codeword& word);
[[nodiscard]] Tones tones_of(const ModeSpec& mode, const Codeword& word);

/// `count` bits of a payload from `first` on, up to 32, first bit highest.
[[nodiscard]] std::uint32_t payload_bits(const Payload& payload, int first, int count);

}  // namespace hamdigi
