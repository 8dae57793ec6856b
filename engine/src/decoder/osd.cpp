#include "osd.h"

#include <algorithm>
#include <cmath>
#include <limits>
#include <utility>

#include "simd.h"

namespace hamdigi {

namespace {

/// Costs of patterns are whole numbers, so that a list's length can be counted before it is made.
constexpr float kStepsPerNat = 8.0f;  // At 16: weak -12.
constexpr int kMaxCost = 112;
/// About one is usual, but keys that depend on few pivots are far from even.
constexpr std::size_t kMaxMatchesPerPattern = 12;  // Flat.

/// Deals the symbols out so that both halves hold about as much doubt.
std::array<std::vector<int>, 2> split_symbols(const ModeSpec& mode, const ReliableBasis& basis) {
  std::vector<std::pair<float, int>> by_cost;
  for (int n = 0; n < mode.data_symbols(); n++) {
    const ReliableBasis::Symbol& symbol = basis.symbols[n];
    if (symbol.count > 0) {
      by_cost.emplace_back(*std::min_element(&symbol.cost[1], symbol.cost.data() + (1 << symbol.count)), n);
    }
  }
  std::sort(by_cost.begin(), by_cost.end());
  std::array<std::vector<int>, 2> halves;
  for (std::size_t i = 0; i < by_cost.size(); i++) halves[(i + 1) / 2 % 2].push_back(by_cost[i].second);
  return halves;
}

}  // namespace

void ListDecoder::price_chunks(const ModeSpec& mode, const SymbolTable& symbols) {
  const int per_chunk = kChunkBits / mode.bits_per_symbol;
  for (int chunk = 0; chunk < kChunks; chunk++) {
    auto& table = chunk_cost_[chunk];
    table[0] = 0;
    // Each symbol appends its bits to the index, so the table grows in place from its end.
    for (int i = 0, size = 1; i < per_chunk; i++, size *= mode.tone_count) {
      Vec cost[kMaxTones / kLanes];
      for (int v = 0; v < mode.tone_count / kLanes; v++) {
        cost[v] = -vlog(load(&symbols[chunk * per_chunk + i][v * kLanes]));
      }
      for (int index = size - 1; index >= 0; index--) {
        const float so_far = table[index];
        for (int v = 0; v < mode.tone_count / kLanes; v++) {
          store(&table[index * mode.tone_count + v * kLanes], so_far + cost[v]);
        }
      }
    }
  }
}

float ListDecoder::cost_of(const Codeword& word) const {
  float cost[3] = {};
#pragma GCC unroll 29
  for (int chunk = 0; chunk < kChunks; chunk++) {
    cost[chunk % 3] += chunk_cost_[chunk][word.bits(chunk * kChunkBits, kChunkBits)];
  }
  return cost[0] + cost[1] + cost[2];
}

void ListDecoder::list_patterns(const ReliableBasis& basis, const std::vector<int>& half, const KeyedWord& from,
                                int list_size, std::vector<Pattern>& out) {
  doubts_.clear();
  std::array<float, kMaxCost> patterns_costing{1};
  for (std::size_t i = 0; i < half.size(); i++) {
    const ReliableBasis::Symbol& symbol = basis.symbols[half[i]];
    const auto without_symbol = patterns_costing;
    for (int doubted = 1; doubted < 1 << symbol.count; doubted++) {
      const int cost = std::max(1, static_cast<int>(symbol.cost[doubted] * kStepsPerNat + 0.5f));
      if (cost >= kMaxCost) continue;
      KeyedWord change;
      for (int p = 0; p < symbol.count; p++) {
        if (doubted >> p & 1) change = change ^ symbol.parities[p].change;
      }
      doubts_.push_back({change, cost, std::uint64_t{1} << i});
      for (int total = cost; total < kMaxCost; total++) patterns_costing[total] += without_symbol[total - cost];
    }
  }
  int limit = 0;
  float count = 0;
  while (limit < kMaxCost && count + patterns_costing[limit] <= 1.1f * list_size) count += patterns_costing[limit++];

  std::sort(doubts_.begin(), doubts_.end(), [](const Doubt& a, const Doubt& b) { return a.cost < b.cost; });
  doubts_.push_back({{}, kMaxCost, 0});
  // A pattern that no further doubt fits into goes to the back, so the loop below never has to look at it.
  const int size = static_cast<int>(count);
  out.resize(size);
  out[0] = {from.word, from.key, 0, 0, 0};
  int front = 1, back = size - 1;
  for (int i = 0; i < front; i++) {
    const Pattern parent = out[i];
    for (int d = parent.next_doubt; parent.cost + doubts_[d].cost < limit; d++) {
      const Doubt& doubt = doubts_[d];
      if (parent.symbol_bits & doubt.symbol_bit) continue;
      const int cost = parent.cost + doubt.cost;
      const bool is_leaf = cost + doubts_[d + 1].cost >= limit;
      out[is_leaf ? back : front] = {parent.word ^ doubt.change.word, parent.key ^ doubt.change.key,
                                     static_cast<std::uint16_t>(cost), static_cast<std::uint16_t>(d + 1),
                                     parent.symbol_bits | doubt.symbol_bit};
      back -= is_leaf, front += !is_leaf;
    }
  }
}

/// Lists the pairs of patterns whose keys cancel. It works in rounds, one link of each key's chain at a time, which
/// needs no branch that a processor could guess wrong.
std::size_t ListDecoder::match_keys(int key_bits) {
  const auto& [left, right] = lists_;
  first_with_key_.assign(std::size_t{1} << key_bits, -1);
  next_with_key_.resize(right.size());
  for (std::size_t i = 0; i < right.size(); i++) {
    next_with_key_[i] = std::exchange(first_with_key_[right[i].key], static_cast<int>(i));
  }

  const std::size_t limit = kMaxMatchesPerPattern * left.size();
  if (matches_.size() < limit) matches_.resize(limit);
  std::size_t count = 0;
  const auto offer = [&](Match match) {
    matches_[count] = match;
    count += match.right >= 0;
  };
  for (std::size_t i = 0; i < left.size(); i++) offer({static_cast<int>(i), first_with_key_[left[i].key]});
  for (std::size_t i = 0; i < count && count < limit; i++) {
    offer({matches_[i].left, next_with_key_[matches_[i].right]});
  }
  return count;
}

std::vector<Codeword> ListDecoder::decode(const ModeSpec& mode, const SymbolTable& guide, const SymbolTable& symbols,
                                          int list_size) {
  // With about as many keys as patterns in a list, matching costs about as much as listing.
  const int key_bits = static_cast<int>(std::lround(std::log2(list_size)));
  const ReliableBasis basis(mode, guide, key_bits);
  const auto halves = split_symbols(mode, basis);
  list_patterns(basis, halves[0], basis.likeliest, list_size, lists_[0]);
  list_patterns(basis, halves[1], KeyedWord{}, list_size, lists_[1]);
  price_chunks(mode, symbols);

  const std::size_t match_count = match_keys(key_bits);

  constexpr float kNone = std::numeric_limits<float>::infinity();
  std::array<std::pair<float, Codeword>, kResults> best;
  best.fill({kNone, {}});
  for (std::size_t i = 0; i < match_count; i++) {
    const Codeword word = lists_[0][matches_[i].left].word ^ lists_[1][matches_[i].right].word;
    const float cost = cost_of(word);
    if (cost >= best.back().first) continue;
    best.back() = {cost, word};
    for (int k = kResults - 1; k > 0 && best[k].first < best[k - 1].first; k--) std::swap(best[k], best[k - 1]);
  }
  std::vector<Codeword> words;
  for (const auto& [cost, word] : best) {
    if (cost < kNone) words.push_back(word);
  }
  return words;
}

}  // namespace hamdigi
