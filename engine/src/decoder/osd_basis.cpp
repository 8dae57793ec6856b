#include "osd_basis.h"

#include <algorithm>
#include <limits>
#include <numeric>
#include <utility>

#include "simd.h"

namespace hamdigi {

namespace {

/// The low bits of a sort key name its parity: seven for the symbol and three for the mask.
constexpr std::int32_t kTagMask = (1 << 10) - 1;
/// For each value of two bits, the masks under which its parity is odd.
constexpr IntVec kIsOdd[kLanes] = {{0, 0, 0, 0}, {0, -1, 0, -1}, {0, 0, -1, -1}, {0, -1, -1, 0}};

struct RankedParity {
  std::uint8_t symbol, mask;
};

/// Of a number below 8.
unsigned parity_of(unsigned bits) { return 0x96u >> bits & 1; }

/// For each mask, the probability of its parity's less likely value, as an integer that sorts alike and ends in the
/// mask.
std::array<std::int32_t, kMaxTones> parity_doubts(const ModeSpec& mode,
                                                  const std::array<float, kMaxTones>& probability) {
  std::array<std::int32_t, kMaxTones> doubts;
  for (int first = 0; first < mode.tone_count; first += kLanes) {
    Vec odd{}, even{};
    for (int value = 0; value < mode.tone_count; value++) {
      const IntVec is_odd = kIsOdd[value % kLanes] ^ (first & value ? -1 : 0),
                   bits = bits_of(splat(probability[value]));
      odd += from_bits(bits & is_odd);
      even += from_bits(bits & ~is_odd);
    }
    const IntVec doubt = (bits_of(vmin(odd, even)) & ~kTagMask) | (IntVec{0, 1, 2, 3} + first);
    std::memcpy(&doubts[first], &doubt, sizeof doubt);
  }
  return doubts;
}

/// Each symbol's most reliable independent parities, the surest of the whole word first.
std::array<RankedParity, kCodeBits> rank_parities(const ModeSpec& mode, const SymbolTable& probabilities) {
  constexpr std::int32_t kTaken = std::numeric_limits<std::int32_t>::max();
  std::array<std::int32_t, kCodeBits + 2> keys;
  keys.fill(kTaken);
  auto next = keys.begin();
  for (int n = 0; n < mode.data_symbols(); n++) {
    auto doubts = parity_doubts(mode, probabilities[n]);
    for (int i = 0; i < mode.bits_per_symbol; i++) {
      std::int32_t least = kTaken;
      for (int mask = 1; mask < mode.tone_count; mask++) least = std::min(least, doubts[mask]);
      *next++ = least | n << 3;
      doubts[least & 7] = kTaken;
      if (i == 1) doubts[(least ^ next[-2]) & 7] = kTaken;  // The sum of the first two adds nothing.
    }
  }
  // Counting the smaller keys takes more steps than a sort, but no branches.
  std::array<RankedParity, kCodeBits> ranked;
  for (int i = 0; i < kCodeBits; i++) {
    int rank = 0;
    for (const std::int32_t other : keys) rank += other < keys[i];
    ranked[rank] = {static_cast<std::uint8_t>((keys[i] & kTagMask) >> 3), static_cast<std::uint8_t>(keys[i] & 7)};
  }
  return ranked;
}

/// The generator matrix under elimination, four rows to a vector.
class Rows {
 public:
  static constexpr int kVectors = (kPayloadBits + kLanes - 1) / kLanes;
  /// All ones or zeros for each row.
  using Flags = std::array<IntVec, kVectors>;

  Rows() {
    for (int row = 0; row < kPayloadBits; row++) {
      for (int i = 0; i < kCodeWords; i++) words_[row / kLanes][i][row % kLanes] = generator_rows()[row].words[i];
    }
  }

  [[nodiscard]] Codeword at(int row) const {
    Codeword word;
    for (int i = 0; i < kCodeWords; i++) word.words[i] = words_[row / kLanes][i][row % kLanes];
    return word;
  }

  [[nodiscard]] Flags having(const ModeSpec& mode, RankedParity parity) const {
    const int first = parity.symbol * mode.bits_per_symbol;
    const int word = Codeword::word_of(first), shift = Codeword::shift_of(first, mode.bits_per_symbol);
    Flags flags;
    for (int v = 0; v < kVectors; v++) {
      const IntVec bits = words_[v][word] >> shift & parity.mask;
      flags[v] = -((bits ^ bits >> 1 ^ bits >> 2) & 1);
    }
    return flags;
  }

  /// Makes a row that is not yet a pivot's the only one of `flags` with their parity, and returns it. Returns -1 if the
  /// earlier pivots determine the parity.
  int eliminate(Flags flags) {
    const auto is_flagged = [&](int row) { return flags[row / kLanes][row % kLanes] != 0; };
    const auto found = std::find_if(free_.begin(), free_.begin() + free_count_, is_flagged);
    if (found == free_.begin() + free_count_) return -1;
    const int pivot = std::exchange(*found, free_[--free_count_]);
    flags[pivot / kLanes][pivot % kLanes] = 0;
    const Codeword chosen = at(pivot);
    for (int v = 0; v < kVectors; v++) {
      for (int i = 0; i < kCodeWords; i++) words_[v][i] ^= flags[v] & static_cast<std::int32_t>(chosen.words[i]);
    }
    return pivot;
  }

 private:
  IntVec words_[kVectors][kCodeWords] = {};
  std::array<int, kPayloadBits> free_ = [] {
    std::array<int, kPayloadBits> rows;
    std::iota(rows.begin(), rows.end(), 0);
    return rows;
  }();
  int free_count_ = kPayloadBits;
};

/// Fills in a symbol's costs, and returns the likeliest values of its parities, a bit for each.
unsigned price_symbol(const ModeSpec& mode, const std::array<float, kMaxTones>& probability,
                      ReliableBasis::Symbol& symbol) {
  std::array<float, kMaxTones> joint, relative;
  joint.fill(1e-20f);
  for (int value = 0; value < mode.tone_count; value++) {
    unsigned pattern = 0;
    for (int i = 0; i < symbol.count; i++) pattern |= parity_of(value & symbol.parities[i].mask) << i;
    joint[pattern] += probability[value];
  }
  const auto likeliest = static_cast<unsigned>(std::max_element(joint.begin(), joint.end()) - joint.begin());
  for (unsigned doubted = 0; doubted < kMaxTones; doubted++) relative[doubted] = joint[likeliest ^ doubted];
  for (int i = 0; i < kMaxTones; i += kLanes) store(&symbol.cost[i], vlog(joint[likeliest] / load(&relative[i])));
  return likeliest;
}

}  // namespace

ReliableBasis::ReliableBasis(const ModeSpec& mode, const SymbolTable& probabilities, int key_bits) {
  static const Rows generator;
  Rows rows = generator;
  std::array<RankedParity, kPayloadBits> pivots;
  std::array<RankedParity, 32> keys;
  int pivot_count = 0, key_count = 0;
  for (const RankedParity& parity : rank_parities(mode, probabilities)) {
    const int row = pivot_count < kPayloadBits ? rows.eliminate(rows.having(mode, parity)) : -1;
    if (row >= 0) {
      pivots[row] = parity, pivot_count++;
    } else if (key_count < key_bits) {
      keys[key_count++] = parity;
    }
  }

  const auto add = [&](const RankedParity& parity, const KeyedWord& change) {
    Symbol& symbol = symbols[parity.symbol];
    symbol.parities[symbol.count++] = {parity.mask, change};
  };
  Rows::Flags row_keys{};
  for (int k = 0; k < key_count; k++) {
    const Rows::Flags flags = rows.having(mode, keys[k]);
    for (int v = 0; v < Rows::kVectors; v++) row_keys[v] |= flags[v] & 1 << k;
    add(keys[k], {Codeword{}, 1u << k});
  }
  for (int i = 0; i < kPayloadBits; i++)
    add(pivots[i], {rows.at(i), static_cast<std::uint32_t>(row_keys[i / kLanes][i % kLanes])});

  for (int n = 0; n < mode.data_symbols(); n++) {
    if (symbols[n].count == 0) continue;
    const unsigned values = price_symbol(mode, probabilities[n], symbols[n]);
    for (int i = 0; i < symbols[n].count; i++) {
      if (values >> i & 1) likeliest = likeliest ^ symbols[n].parities[i].change;
    }
  }
}

}  // namespace hamdigi
