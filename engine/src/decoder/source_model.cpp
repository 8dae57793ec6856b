#include "source_model.h"

#include <algorithm>
#include <cmath>

namespace hamdigi {

namespace {

/// Stands for zero in a probability, whose logarithm is taken later.
constexpr float kImpossible = 1e-9f;

/// Where a run of bits meets one symbol: `mask` selects the shared bits in the symbol's value.
struct Overlap {
  unsigned mask;
  int shift;  // Moves the run's value right to line up with the symbol's; negative for left.

  Overlap(int first_bit, int width, int symbol, int symbol_bits)
      : shift(first_bit + width - (symbol + 1) * symbol_bits) {
    mask = (1u << symbol_bits) - 1;
    mask = part_of((1u << width) - 1);
  }
  [[nodiscard]] unsigned part_of(unsigned run_value) const {
    return (shift >= 0 ? run_value >> shift : run_value << -shift) & mask;
  }
};

/// The probability of each pattern of a symbol's bits under `mask`.
std::array<float, kMaxTones> marginal(const std::array<float, kMaxTones>& symbol, int values, unsigned mask) {
  std::array<float, kMaxTones> sum{};
  for (int value = 0; value < values; value++) sum[value & mask] += symbol[value];
  return sum;
}

}  // namespace

SourceModel::SourceModel(const ModeSpec& mode, const Priors& priors)
    : mode_(mode), priors_(priors), payload_symbols_((kPayloadBits + mode.bits_per_symbol - 1) / mode.bits_per_symbol) {
  const Payload scrambling = payload_of(mode, Codeword{});
  for (int n = 0; n < payload_symbols_; n++) scrambling_[n] = static_cast<std::uint8_t>(symbol_bits(scrambling, n));

  for (const Field& field : priors.fields) {
    FieldState& state = fields_.emplace_back();
    state.posterior.resize(field.values.size());
    const int end = field.first_bit + field.width;
    for (int bit = field.first_bit; bit < end;) {
      const int next = std::min(end, (bit / kChunkBits + 1) * kChunkBits);
      state.pieces.push_back({bit, next - bit, end - next, {}});
      bit = next;
    }
  }
}

unsigned SourceModel::symbol_bits(const Payload& payload, int symbol) const {
  return payload_bits(payload, symbol * mode_.bits_per_symbol, mode_.bits_per_symbol);
}

void SourceModel::weigh(const SymbolTable& symbols, float offset_hz, float dt_s) {
  sent_ = symbols;
  for (int n = 0; n < payload_symbols_; n++) {
    for (int value = 0; value < mode_.tone_count; value++) plain_[n][value] = symbols[n][value ^ scrambling_[n]];
  }
  for (FieldState& field : fields_) field.gain = -1, field.factors.reset();

  // Parts that share a symbol are treated as independent, which lets every form reuse a field's sum.
  fits_.clear();
  double total = 1e-300;
  for (const Form& form : priors_.forms) {
    if (!form.place.contains(offset_hz, dt_s)) continue;
    double gain = form.weight * fixed_bits_gain(form);
    for (std::size_t index = 0; index < fields_.size(); index++) {
      if (form.fields >> index & 1) gain *= field_gain(static_cast<int>(index));
    }
    total += gain;
    fits_.push_back({&form, static_cast<float>(std::log(gain + 1e-300))});
  }
  log_gain_ = static_cast<float>(std::log(total));
  for (Fit& fit : fits_) fit.log_posterior -= log_gain_;
  std::sort(fits_.begin(), fits_.end(), [](const Fit& a, const Fit& b) { return a.log_posterior > b.log_posterior; });
}

double SourceModel::fixed_bits_gain(const Form& form) const {
  double gain = 1;
  for (int n = 0; n < payload_symbols_; n++) {
    const unsigned mask = symbol_bits(form.mask, n);
    if (mask == 0) continue;
    gain *=
        marginal(plain_[n], mode_.tone_count, mask)[symbol_bits(form.bits, n) & mask] * (1 << __builtin_popcount(mask));
  }
  return gain;
}

void SourceModel::fill_likelihoods(Piece& piece) const {
  const int bits = mode_.bits_per_symbol;
  piece.likelihood.fill(static_cast<float>(1 << piece.width));
  for (int n = piece.first_bit / bits; n * bits < piece.first_bit + piece.width; n++) {
    const Overlap overlap(piece.first_bit, piece.width, n, bits);
    const auto probability = marginal(plain_[n], mode_.tone_count, overlap.mask);
    for (int value = 0; value < 1 << piece.width; value++) {
      piece.likelihood[value] *= probability[overlap.part_of(value)];
    }
  }
}

double SourceModel::field_gain(int index) {
  FieldState& state = fields_[index];
  if (state.gain >= 0) return state.gain;
  const Field& field = priors_.fields[index];
  const std::size_t count = field.values.size();
  state.posterior = field.probabilities;
  for (Piece& piece : state.pieces) {
    fill_likelihoods(piece);
    const unsigned mask = (1u << piece.width) - 1;
    // The floor keeps the products clear of slow denormal numbers.
    for (std::size_t i = 0; i < count; i++) {
      state.posterior[i] =
          std::max(state.posterior[i] * piece.likelihood[field.values[i] >> piece.shift & mask], 1e-25f);
    }
  }
  float sums[4] = {};
  for (std::size_t i = 0; i < count; i++) sums[i % 4] += state.posterior[i];
  return state.gain = sums[0] + sums[1] + sums[2] + sums[3];
}

void SourceModel::apply_piece(const Piece& piece, const Field& field, const FieldState& state,
                              SymbolTable& symbols) const {
  std::array<float, 1 << kChunkBits> posterior{};
  const unsigned mask = (1u << piece.width) - 1;
  const float negligible = static_cast<float>(state.gain) * 1e-5f;
  for (std::size_t i = 0; i < field.values.size(); i++) {
    if (state.posterior[i] > negligible) posterior[field.values[i] >> piece.shift & mask] += state.posterior[i];
  }

  const int bits = mode_.bits_per_symbol;
  for (int n = piece.first_bit / bits; n * bits < piece.first_bit + piece.width; n++) {
    const Overlap overlap(piece.first_bit, piece.width, n, bits);
    const auto before = marginal(plain_[n], mode_.tone_count, overlap.mask);
    std::array<float, kMaxTones> after{};
    for (unsigned value = 0; value <= mask; value++) after[overlap.part_of(value)] += posterior[value];
    for (int value = 0; value < mode_.tone_count; value++) {
      const unsigned part = value & overlap.mask;
      symbols[n][value ^ scrambling_[n]] *=
          (after[part] + negligible) / (static_cast<float>(state.gain) * before[part]);
    }
  }
}

const SymbolTable& SourceModel::field_factors(int index) {
  FieldState& state = fields_[index];
  if (state.factors) return *state.factors;
  for (auto& symbol : state.factors.emplace()) symbol.fill(1);
  for (const Piece& piece : state.pieces) apply_piece(piece, priors_.fields[index], state, *state.factors);
  return *state.factors;
}

SymbolTable SourceModel::symbols_given(const Form& form) {
  SymbolTable symbols = sent_;
  for (std::size_t index = 0; index < fields_.size(); index++) {
    if (!(form.fields >> index & 1) || field_gain(static_cast<int>(index)) <= 0) continue;
    const SymbolTable& factors = field_factors(static_cast<int>(index));
    for (int n = 0; n < payload_symbols_; n++) {
      for (int value = 0; value < kMaxTones; value++) symbols[n][value] *= factors[n][value];
    }
  }
  for (int n = 0; n < payload_symbols_; n++) {
    const unsigned mask = symbol_bits(form.mask, n), bits = symbol_bits(form.bits, n) ^ scrambling_[n];
    float total = 1e-30f;
    for (int value = 0; value < mode_.tone_count; value++) total += symbols[n][value] *= ((value ^ bits) & mask) == 0;
    for (int value = 0; value < mode_.tone_count; value++) {
      symbols[n][value] = std::max(symbols[n][value] / total, kImpossible);
    }
  }
  return symbols;
}

double SourceModel::prior_under(const Form& form, const Payload& payload) const {
  int free_bits = kPayloadBits;
  for (std::size_t i = 0; i < payload.size(); i++) {
    if ((payload[i] ^ form.bits[i]) & form.mask[i]) return 0;
    free_bits -= __builtin_popcount(form.mask[i]);
  }
  double weight = form.weight;
  for (std::size_t index = 0; index < fields_.size(); index++) {
    if (!(form.fields >> index & 1)) continue;
    const Field& field = priors_.fields[index];
    const std::uint32_t value = payload_bits(payload, field.first_bit, field.width);
    const auto found = std::lower_bound(field.values.begin(), field.values.end(), value);
    if (found == field.values.end() || *found != value) return 0;
    weight *= field.probabilities[found - field.values.begin()];
    free_bits -= field.width;
  }
  return std::ldexp(weight, -free_bits);
}

float SourceModel::log_prior(const Payload& payload) const {
  double total = 1e-300;
  for (const Fit& fit : fits_) total += prior_under(*fit.form, payload);
  return static_cast<float>(std::log(total));
}

float SourceModel::caution(const Payload& payload) const {
  float caution = 0;
  for (const Fit& fit : fits_) {
    if (fit.form->caution > caution && prior_under(*fit.form, payload) > 0) caution = fit.form->caution;
  }
  return caution;
}

}  // namespace hamdigi
