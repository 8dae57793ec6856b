#pragma once

#include <array>
#include <cstdint>

#include "code.h"

namespace hamdigi {

/// A codeword and how its key parities differ from their likeliest values.
struct KeyedWord {
  Codeword word;
  std::uint32_t key = 0;

  KeyedWord operator^(const KeyedWord& other) const { return {word ^ other.word, key ^ other.key}; }
};

/// The code rewritten around the most reliable parities of each symbol's bits. 77 independent ones, the pivots,
/// determine a word. The next few make its key: a word whose key is 0 agrees with them too.
///
/// Parities serve better than the bits themselves: two competing tones leave one parity in doubt, but up to three bits.
struct ReliableBasis {
  struct Parity {
    std::uint8_t mask;  // Over the symbol's bits.
    KeyedWord change;   // What doubting this parity, and no other, does to a word.
  };
  struct Symbol {
    int count = 0;
    std::array<Parity, 3> parities;
    std::array<float, kMaxTones> cost;  // Per set of parities doubted: minus ln of its odds against doubting none.
  };

  ReliableBasis(const ModeSpec& mode, const SymbolTable& probabilities, int key_bits);

  KeyedWord likeliest;  // The word whose pivots all have their likeliest values.
  std::array<Symbol, kMaxDataSymbols> symbols;
};

}  // namespace hamdigi
