#pragma once

#include <optional>
#include <vector>

#include "code.h"

namespace hamdigi {

/// A run of payload bits with the values that it can take.
struct Field {
  int first_bit = 0, width = 0;
  std::vector<std::uint32_t> values;  // Ascending.
  std::vector<float> probabilities;
};

/// The probability of each pattern of a symbol's bits under `mask`.
[[nodiscard]] inline std::array<float, kMaxTones> marginal(const std::array<float, kMaxTones>& symbol, int values,
                                                           unsigned mask) {
  std::array<float, kMaxTones> sum{};
  for (int value = 0; value < values; value++) sum[value & mask] += symbol[value];
  return sum;
}

/// A field's values, laid out for sums over all of them. They are cut into *pieces* at the borders of the codeword's
/// chunks, so that a small table gives each piece's likelihood.
struct FieldTable {
  static constexpr int kMaxPieceBits = 7;
  struct Piece {
    int first_bit, width;
  };

  explicit FieldTable(const Field& field);

  std::vector<Piece> pieces;
  /// A field that allows a good part of all its values is a matrix, with a column for each value of its last piece.
  /// Any other has a row for each value, and one column.
  int columns = 1;
  int key_pieces = 0;              // The pieces that tell the rows apart.
  std::vector<std::uint8_t> keys;  // Their values, row by row.
  std::vector<float> probabilities;
};

/// Weighs one field against a candidate's symbols, which are without their scrambling. Nothing is worked out until it
/// is asked for.
class FieldModel {
 public:
  FieldModel(const ModeSpec& mode, const FieldTable& table) : mode_(mode), table_(table) {}

  /// `symbols` must last until the next call.
  void weigh(const SymbolTable& symbols) { symbols_ = &symbols, gain_.reset(), has_factors_ = false; }

  /// How much likelier the symbols are under the field than for random bits.
  [[nodiscard]] float gain();
  /// Multiplies each symbol's probabilities by what the field and the other symbols say of it.
  void sharpen(SymbolTable& symbols);

 private:
  using PieceTable = std::array<float, 1 << FieldTable::kMaxPieceBits>;

  void fill_likelihoods(FieldTable::Piece piece, PieceTable& out) const;
  void find_factors();
  void add_factors(FieldTable::Piece piece, const PieceTable& posterior);

  const ModeSpec& mode_;
  const FieldTable& table_;
  const SymbolTable* symbols_ = nullptr;
  std::vector<PieceTable> likelihoods_;  // Of each value of each piece, relative to random bits.
  std::vector<float> row_likelihoods_, row_posteriors_;
  std::optional<float> gain_;
  SymbolTable factors_;
  bool has_factors_ = false;
};

}  // namespace hamdigi
