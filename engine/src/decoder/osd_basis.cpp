#include "osd_basis.h"

#include <algorithm>
#include <cmath>

#include "simd.h"

namespace hamdigi {

namespace {

struct RankedParity {
  float doubt;  // The probability of its less likely value.
  std::uint8_t symbol, mask;
};

/// Of a number below 8.
unsigned parity_of(unsigned bits) { return 0x96u >> bits & 1; }

/// Each symbol's most reliable independent parities, the surest of the whole word first.
std::array<RankedParity, kCodeBits> rank_parities(const ModeSpec& mode, const SymbolTable& probabilities) {
  std::array<RankedParity, kCodeBits> ranked;
  auto next = ranked.begin();
  for (int n = 0; n < mode.data_symbols(); n++) {
    float doubt[kMaxTones];
    for (int mask = 1; mask < mode.tone_count; mask++) {
      float odd = 0, even = 0;
      for (int value = 0; value < mode.tone_count; value++) {
        const float is_odd = static_cast<float>(parity_of(value & mask));
        odd += is_odd * probabilities[n][value];
        even += (1 - is_odd) * probabilities[n][value];
      }
      doubt[mask] = std::min(odd, even);
    }
    for (int i = 0; i < mode.bits_per_symbol; i++) {
      const auto mask = static_cast<std::uint8_t>(std::min_element(doubt + 1, doubt + mode.tone_count) - doubt);
      *next++ = {doubt[mask], static_cast<std::uint8_t>(n), mask};
      doubt[mask] = 2;
      if (i == 1) doubt[mask ^ next[-2].mask] = 2;  // The sum of the first two adds nothing.
    }
  }
  std::sort(ranked.begin(), ranked.end(),
            [](const RankedParity& a, const RankedParity& b) { return a.doubt < b.doubt; });
  return ranked;
}

/// Reads one parity of many words.
class ParityReader {
 public:
  ParityReader(const ModeSpec& mode, const RankedParity& parity)
      : word_(Codeword::word_of(parity.symbol * mode.bits_per_symbol)),
        shift_(Codeword::shift_of(parity.symbol * mode.bits_per_symbol, mode.bits_per_symbol)),
        mask_(parity.mask) {}
  unsigned operator()(const Codeword& word) const { return parity_of(word.words[word_] >> shift_ & mask_); }

 private:
  int word_, shift_;
  unsigned mask_;
};

/// Makes row `pivot` the only one with this parity set. Fails if the earlier pivots determine the parity.
bool eliminate(std::array<Codeword, kPayloadBits>& rows, int pivot, ParityReader read) {
  const auto found = std::find_if(rows.begin() + pivot, rows.end(), read);
  if (found == rows.end()) return false;
  std::swap(rows[pivot], *found);
  const Codeword chosen = rows[pivot];
  for (Codeword& row : rows) {
    const std::uint64_t if_set = 0 - std::uint64_t{read(row)};
    for (int i = 0; i < 3; i++) row.words[i] ^= chosen.words[i] & if_set;
  }
  rows[pivot] = chosen;
  return true;
}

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
  std::array<Codeword, kPayloadBits> rows = generator_rows();
  std::array<RankedParity, kPayloadBits> pivots;
  std::array<RankedParity, 32> keys;
  int pivot_count = 0, key_count = 0;
  for (const RankedParity& parity : rank_parities(mode, probabilities)) {
    if (pivot_count < kPayloadBits && eliminate(rows, pivot_count, ParityReader(mode, parity))) {
      pivots[pivot_count++] = parity;
    } else if (key_count < key_bits) {
      keys[key_count++] = parity;
    }
  }

  const auto add = [&](const RankedParity& parity, const KeyedWord& change) {
    Symbol& symbol = symbols[parity.symbol];
    symbol.parities[symbol.count++] = {parity.mask, change};
  };
  std::array<std::uint32_t, kPayloadBits> row_keys{};
  for (int k = 0; k < key_count; k++) {
    const ParityReader read(mode, keys[k]);
    for (int i = 0; i < kPayloadBits; i++) row_keys[i] |= read(rows[i]) << k;
    add(keys[k], {Codeword{}, 1u << k});
  }
  for (int i = 0; i < kPayloadBits; i++) add(pivots[i], {rows[i], row_keys[i]});

  for (int n = 0; n < mode.data_symbols(); n++) {
    if (symbols[n].count == 0) continue;
    const unsigned values = price_symbol(mode, probabilities[n], symbols[n]);
    for (int i = 0; i < symbols[n].count; i++) {
      if (values >> i & 1) likeliest = likeliest ^ symbols[n].parities[i].change;
    }
  }
}

}  // namespace hamdigi
