#pragma once

#include <vector>

#include "osd_basis.h"

namespace hamdigi {

/// Ordered-statistics decoding by list matching. The symbols are split into two halves, and each half's likeliest
/// error patterns are listed. Only pairs whose keys cancel are scored, so two lists of n cover n * n patterns.
class ListDecoder {
 public:
  static constexpr int kResults = 6;

  /// The likeliest words under `symbols`, best first, among those near the likeliest values under `guide`.
  [[nodiscard]] std::vector<Codeword> decode(const ModeSpec& mode, const SymbolTable& guide, const SymbolTable& symbols,
                                             int list_size);

 private:
  /// One way to doubt one symbol.
  struct Doubt {
    KeyedWord change;
    int cost;
    std::uint64_t symbol_bit;
  };
  struct Pattern {
    Codeword word;
    std::uint32_t key;
    std::uint16_t cost, next_doubt;
    std::uint64_t symbol_bits;
  };
  struct Match {
    int left, right;
  };

  void price_chunks(const ModeSpec& mode, const SymbolTable& symbols);
  [[nodiscard]] float cost_of(const Codeword& word) const;
  void list_patterns(const ReliableBasis& basis, const std::vector<int>& half, const KeyedWord& from, int list_size,
                     std::vector<Pattern>& out);
  /// Returns how many of `matches_` are in use.
  [[nodiscard]] std::size_t match_keys(int key_bits);

  std::array<std::array<float, 1 << kChunkBits>, kChunks> chunk_cost_;
  std::vector<Doubt> doubts_;
  std::array<std::vector<Pattern>, 2> lists_;
  std::vector<int> first_with_key_, next_with_key_;
  std::vector<Match> matches_;
};

}  // namespace hamdigi
