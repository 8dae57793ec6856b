#include "code.h"

#include <cmath>

#include "tables.h"

namespace hamdigi {

namespace {

constexpr int kCrcBits = 14;
constexpr int kCheckedBits = kPayloadBits + kCrcBits;
/// The CRC covers the payload padded to 82 bits.
constexpr int kCrcPaddingBits = 5;

Codeword row_of(int payload_bit) {
  Codeword row;
  row.flip(payload_bit);
  unsigned remainder = 1;
  for (int i = payload_bit + 1; i < kCheckedBits + kCrcPaddingBits; i++) {
    remainder <<= 1;
    if (remainder >> kCrcBits) remainder ^= tables::kCrcPolynomial;
  }
  for (int i = 0; i < kCrcBits; i++) {
    if (remainder >> (kCrcBits - 1 - i) & 1) row.flip(kPayloadBits + i);
  }
  for (int parity = 0; parity < kCodeBits - kCheckedBits; parity++) {
    for (int i = 0; i < kCheckedBits; i++) {
      if (tables::kGenerator[parity][i] == '1' && row.bits(i, 1)) row.flip(kCheckedBits + parity);
    }
  }
  return row;
}

/// Scrambling undoes itself.
Payload scramble(const ModeSpec& mode, Payload payload) {
  for (int bit = 0; mode.scrambled && bit < kPayloadBits; bit++) {
    payload[bit / 8] ^= (tables::kScrambling[bit] == '1') << (7 - bit % 8);
  }
  return payload;
}

}  // namespace

const std::array<Codeword, kPayloadBits>& generator_rows() {
  static const auto rows = [] {
    std::array<Codeword, kPayloadBits> all;
    for (int bit = 0; bit < kPayloadBits; bit++) all[bit] = row_of(bit);
    return all;
  }();
  return rows;
}

bool is_codeword(const Codeword& word) {
  Codeword expected;
  for (int bit = 0; bit < kPayloadBits; bit++) {
    if (word.bits(bit, 1)) expected = expected ^ generator_rows()[bit];
  }
  return expected == word;
}

Codeword encode(const ModeSpec& mode, const Payload& payload) {
  const Payload sent = scramble(mode, payload);
  Codeword word;
  for (int bit = 0; bit < kPayloadBits; bit++) {
    if (payload_bits(sent, bit, 1)) word = word ^ generator_rows()[bit];
  }
  return word;
}

Payload payload_of(const ModeSpec& mode, const Codeword& word) {
  Payload payload{};
  for (int bit = 0; bit < kPayloadBits; bit += 2) payload[bit / 8] |= word.bits(bit, 2) << (6 - bit % 8);
  payload.back() &= 0xf8;
  return scramble(mode, payload);
}

float log_fit(const ModeSpec& mode, const SymbolTable& symbols, const Codeword& word) {
  return log_fit(mode, symbols, word, 0, mode.data_symbols());
}

float log_fit(const ModeSpec& mode, const SymbolTable& symbols, const Codeword& word, int first, int count) {
  double fit = 1;
  const int bits = mode.bits_per_symbol;
  for (int n = first; n < first + count; n++) fit *= mode.tone_count * symbols[n][word.bits(n * bits, bits)];
  return static_cast<float>(std::log(fit + 1e-300));
}

Tones tones_of(const ModeSpec& mode, const Codeword& word) {
  Tones tones{};
  for (int i = 0; i < mode.sync_symbols(); i++) tones[mode.sync_position(i)] = mode.sync_tones[i];
  for (int i = 0; i < mode.data_symbols(); i++) {
    tones[mode.data_position(i)] = mode.gray[word.bits(i * mode.bits_per_symbol, mode.bits_per_symbol)];
  }
  return tones;
}

}  // namespace hamdigi
