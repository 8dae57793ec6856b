#include "belief.h"

#include <algorithm>

#include "tables.h"

namespace hamdigi {

namespace {

constexpr int kChecks = 83;
constexpr int kSlots = BeliefPropagation::kCheckSlots, kWidth = BeliefPropagation::kCheckWidth;
constexpr float kCheckTrust = 0.6f;  // Flat.
constexpr float kMaxCertainty = 0.9999f;

/// Edge `place * kSlots + check` joins a check to the bit at that place of its row.
struct Graph {
  std::array<std::uint8_t, kWidth * kSlots> bit_of_edge;
  std::array<std::array<std::uint16_t, 3>, kCodeBits> edges_of_bit;
};

const Graph& graph() {
  static const Graph instance = [] {
    Graph g;
    g.bit_of_edge.fill(kCodeBits);
    std::array<int, kCodeBits> degree{};
    for (int check = 0; check < kChecks; check++) {
      for (int place = 0; place < kWidth && tables::kChecks[check][place] >= 0; place++) {
        const int bit = tables::kChecks[check][place], edge = place * kSlots + check;
        g.bit_of_edge[edge] = static_cast<std::uint8_t>(bit);
        g.edges_of_bit[bit][degree[bit]++] = static_cast<std::uint16_t>(edge);
      }
    }
    return g;
  }();
  return instance;
}

}  // namespace

BeliefPropagation::BeliefPropagation(const ModeSpec& mode, const SymbolTable& symbols)
    : mode_(mode), symbols_(symbols) {
  const int bits = mode.bits_per_symbol;
  for (int n = 0; n < mode.data_symbols(); n++) {
    for (int i = 0; i < bits; i++) {
      float probability[2] = {};
      for (int value = 0; value < mode.tone_count; value++) {
        probability[value >> (bits - 1 - i) & 1] += symbols[n][value];
      }
      odds_[n * bits + i] = channel_odds_[n * bits + i] = probability[0] / probability[1];
    }
  }
  odds_[kCodeBits] = 1e20f;
  from_check_.fill(1);
}

void BeliefPropagation::update_checks() {
  const Graph& g = graph();
  for (int check = 0; check < kSlots; check += kLanes) {
    // A bit's bias is p(0) - p(1); that of a parity is the product of its bits' biases.
    Vec bias[kWidth], product_before[kWidth], product = splat(kMaxCertainty);
    for (int place = 0; place < kWidth; place++) {
      const std::uint8_t* bit = &g.bit_of_edge[place * kSlots + check];
      const Vec odds{odds_[bit[0]], odds_[bit[1]], odds_[bit[2]], odds_[bit[3]]};
      const Vec own = load(&from_check_[place * kSlots + check]);
      bias[place] = (odds - own) / (odds + own);
      product_before[place] = product;
      product *= bias[place];
    }
    product = splat(1);
    for (int place = kWidth - 1; place >= 0; place--) {
      const Vec others = product_before[place] * product;
      store(&from_check_[place * kSlots + check], (1.0f + others) / (1.0f - others));
      product *= bias[place];
    }
  }
}

void BeliefPropagation::update_bits() {
  const Graph& g = graph();
  for (int bit = 0; bit < kCodeBits; bit++) {
    const auto& edges = g.edges_of_bit[bit];
    odds_[bit] = channel_odds_[bit] * from_check_[edges[0]] * from_check_[edges[1]] * from_check_[edges[2]];
  }
}

bool BeliefPropagation::checks_hold() const {
  const Graph& g = graph();
  for (int check = 0; check < kChecks; check++) {
    bool parity = false;
    for (int place = 0; place < kWidth; place++) parity ^= odds_[g.bit_of_edge[place * kSlots + check]] < 1;
    if (parity) return false;
  }
  return true;
}

std::optional<Codeword> BeliefPropagation::run(int rounds) {
  for (int round = 0; round < rounds; round++) {
    update_checks();
    update_bits();
    if (!checks_hold()) continue;
    Codeword word;
    for (int bit = 0; bit < kCodeBits; bit++) {
      if (odds_[bit] < 1) word.flip(bit);
    }
    return is_codeword(word) ? std::optional(word) : std::nullopt;
  }
  return std::nullopt;
}

SymbolTable BeliefPropagation::posterior() const {
  std::array<float, kCodeBits + 2> odds_of_one;
  odds_of_one.fill(1);
  for (int bit = 0; bit < kCodeBits; bit++) odds_of_one[bit] = channel_odds_[bit] / odds_[bit];
  for (int bit = 0; bit < kCodeBits; bit += kLanes) {
    store(&odds_of_one[bit], vexp(kCheckTrust * vlog(load(&odds_of_one[bit]))));
  }

  SymbolTable out = symbols_;
  const int bits = mode_.bits_per_symbol;
  for (int n = 0; n < mode_.data_symbols(); n++) {
    float total = 0;
    for (int value = 0; value < mode_.tone_count; value++) {
      for (int i = 0; i < bits; i++) out[n][value] *= value >> (bits - 1 - i) & 1 ? odds_of_one[n * bits + i] : 1.0f;
      total += out[n][value];
    }
    for (int value = 0; value < mode_.tone_count; value++) out[n][value] /= total;
  }
  return out;
}

}  // namespace hamdigi
