#include "field_model.h"

#include <algorithm>

#include "simd.h"

namespace hamdigi {

namespace {

/// A matrix pays once it is this full: a vector of its entries costs about a third as much as one row.
constexpr int kSparsestMatrix = 8;
/// Keeps the products clear of slow denormal numbers.
constexpr float kLeastLikelihood = 1e-22f;
/// A share of the posterior that is not worth adding up, and that no value of a symbol falls below.
constexpr float kNegligibleShare = 1e-5f;  // Flat.

/// Visits the symbols that a piece has bits in, as (symbol, the number of those bits, how many of its bits follow
/// them).
template <typename Visit>
void for_each_symbol(FieldTable::Piece piece, int symbol_bits, Visit visit) {
  const int end = piece.first_bit + piece.width;
  for (int bit = piece.first_bit, n = bit / symbol_bits; bit < end; n++) {
    const int next = std::min(end, (n + 1) * symbol_bits);
    visit(n, next - bit, (n + 1) * symbol_bits - next);
    bit = next;
  }
}

}  // namespace

FieldTable::FieldTable(const Field& field) {
  const int end = field.first_bit + field.width;
  for (int bit = field.first_bit; bit < end;) {
    const int border = (bit / kChunkBits + 1) * kChunkBits, next = end - bit <= kMaxPieceBits ? end : border;
    pieces.push_back({bit, next - bit});
    bit = next;
  }
  const bool is_matrix = field.values.size() * kSparsestMatrix >= 1u << field.width && pieces.back().width >= 2;
  const int column_bits = is_matrix ? pieces.back().width : 0;
  columns = 1 << column_bits;
  key_pieces = static_cast<int>(pieces.size()) - is_matrix;

  for (std::size_t i = 0; i < field.values.size(); i++) {
    const std::uint32_t value = field.values[i];
    if (i == 0 || value >> column_bits != field.values[i - 1] >> column_bits) {
      for (int p = 0; p < key_pieces; p++) {
        keys.push_back(value >> (end - pieces[p].first_bit - pieces[p].width) & ((1u << pieces[p].width) - 1));
      }
      probabilities.resize(probabilities.size() + columns);
    }
    probabilities[probabilities.size() - columns + value % columns] = field.probabilities[i];
  }
}

void FieldModel::fill_likelihoods(FieldTable::Piece piece, PieceTable& out) const {
  out[0] = static_cast<float>(1 << piece.width);
  int size = 1;
  // Each symbol appends its bits to the index, so the table grows in place from its end.
  for_each_symbol(piece, mode_.bits_per_symbol, [&](int n, int bits, int below) {
    const int values = 1 << bits;
    float probability[kMaxTones] = {};
    for (int value = 0; value < mode_.tone_count; value++) {
      probability[value >> below & (values - 1)] += (*symbols_)[n][value];
    }
    for (int index = size - 1; index >= 0; index--) {
      const float so_far = out[index];
      if (values < kLanes) out[2 * index] = so_far * probability[0], out[2 * index + 1] = so_far * probability[1];
      for (int i = 0; i + kLanes <= values; i += kLanes)
        store(&out[index * values + i], so_far * load(probability + i));
    }
    size *= values;
  });
}

float FieldModel::gain() {
  if (gain_) return *gain_;
  const int columns = table_.columns, rows = static_cast<int>(table_.probabilities.size()) / columns;
  likelihoods_.resize(table_.pieces.size());
  for (std::size_t p = 0; p < table_.pieces.size(); p++) fill_likelihoods(table_.pieces[p], likelihoods_[p]);

  row_likelihoods_.resize(rows), row_posteriors_.resize(rows);
  const std::uint8_t* key = table_.keys.data();
  float total = 0;
  for (int row = 0; row < rows; row++) {
    double likelihood = 1;
    for (int p = 0; p < table_.key_pieces; p++) likelihood *= likelihoods_[p][*key++];
    row_likelihoods_[row] = static_cast<float>(std::max<double>(likelihood, kLeastLikelihood));
    const float* probability = &table_.probabilities[row * columns];
    Vec sum{};
    for (int i = 0; i + kLanes <= columns; i += kLanes) sum += load(probability + i) * load(&likelihoods_.back()[i]);
    total += row_posteriors_[row] = row_likelihoods_[row] * (columns == 1 ? *probability : sum_of(sum));
  }
  return *(gain_ = total);
}

void FieldModel::find_factors() {
  const float negligible = gain() * kNegligibleShare;
  const int columns = table_.columns, key_pieces = table_.key_pieces;
  std::vector<PieceTable> posteriors(table_.pieces.size());
  PieceTable& last = posteriors.back();
  for (std::size_t row = 0; row < row_posteriors_.size(); row++) {
    if (row_posteriors_[row] <= negligible) continue;
    for (int p = 0; p < key_pieces; p++) posteriors[p][table_.keys[row * key_pieces + p]] += row_posteriors_[row];
    for (int i = 0; i + kLanes <= columns; i += kLanes) {
      store(&last[i], load(&last[i]) + row_likelihoods_[row] * load(&table_.probabilities[row * columns + i]));
    }
  }
  for (int i = 0; columns > 1 && i < columns; i++) last[i] *= likelihoods_.back()[i];
  for (std::size_t p = 0; p < posteriors.size(); p++) add_factors(table_.pieces[p], posteriors[p]);
  has_factors_ = true;
}

void FieldModel::add_factors(FieldTable::Piece piece, const PieceTable& posterior) {
  int bits_left = piece.width;
  for_each_symbol(piece, mode_.bits_per_symbol, [&](int n, int bits, int below) {
    bits_left -= bits;
    const unsigned mask = ((1u << bits) - 1) << below;
    std::array<float, kMaxTones> after{};
    for (int value = 0; value < 1 << piece.width; value++)
      after[value >> bits_left << below & mask] += posterior[value];
    const auto before = marginal((*symbols_)[n], mode_.tone_count, mask);
    for (int value = 0; value < mode_.tone_count; value++) {
      factors_[n][value] = (after[value & mask] / *gain_ + kNegligibleShare) / before[value & mask];
    }
  });
}

void FieldModel::sharpen(SymbolTable& symbols) {
  if (gain() <= 0) return;
  if (!has_factors_) find_factors();
  const FieldTable::Piece &first = table_.pieces.front(), &last = table_.pieces.back();
  const int bits = mode_.bits_per_symbol;
  for (int n = first.first_bit / bits; n * bits < last.first_bit + last.width; n++) {
    for (int value = 0; value < mode_.tone_count; value++) symbols[n][value] *= factors_[n][value];
  }
}

}  // namespace hamdigi
