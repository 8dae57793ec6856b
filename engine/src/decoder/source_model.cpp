#include "source_model.h"

#include <algorithm>
#include <cmath>

namespace hamdigi {

namespace {

/// Stands for zero in a probability, whose logarithm is taken later.
constexpr float kImpossible = 1e-9f;
/// How many patterns a symbol's bits can take under each mask.
constexpr float kPatterns[kMaxTones] = {1, 2, 2, 4, 2, 4, 4, 8};

}  // namespace

SourceModel::SourceModel(const ModeSpec& mode, const Priors& priors)
    : mode_(mode), priors_(priors), payload_symbols_((kPayloadBits + mode.bits_per_symbol - 1) / mode.bits_per_symbol) {
  const Payload scrambling = payload_of(mode, Codeword{});
  for (int n = 0; n < payload_symbols_; n++) scrambling_[n] = static_cast<std::uint8_t>(symbol_bits(scrambling, n));
  for (const FieldTable& table : priors.tables) fields_.emplace_back(mode, table);
}

unsigned SourceModel::symbol_bits(const Payload& payload, int symbol) const {
  return payload_bits(payload, symbol * mode_.bits_per_symbol, mode_.bits_per_symbol);
}

SymbolTable SourceModel::scrambled(const SymbolTable& symbols) const {
  SymbolTable out = symbols;
  for (int n = 0; mode_.scrambled && n < payload_symbols_; n++) {
    for (int value = 0; value < mode_.tone_count; value++) out[n][value] = symbols[n][value ^ scrambling_[n]];
  }
  return out;
}

void SourceModel::weigh(const SymbolTable& symbols, float offset_hz, float dt_s) {
  plain_ = scrambled(symbols);
  for (FieldModel& field : fields_) field.weigh(plain_);

  // Parts that share a symbol are treated as independent, which lets every form reuse a field's sum.
  fits_.clear();
  double total = 1e-300;
  for (const Form& form : priors_.forms) {
    if (!form.place.contains(offset_hz, dt_s)) continue;
    double gain = form.weight * fixed_bits_gain(form);
    for (std::size_t index = 0; index < fields_.size(); index++) {
      if (form.fields >> index & 1) gain *= fields_[index].gain();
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
    const unsigned bits = symbol_bits(form.bits, n) & mask;
    const bool is_whole = static_cast<int>(mask) == mode_.tone_count - 1;
    gain *= (is_whole ? plain_[n] : marginal(plain_[n], mode_.tone_count, mask))[bits] * kPatterns[mask];
  }
  return gain;
}

SymbolTable SourceModel::symbols_given(const Form& form) {
  SymbolTable symbols = plain_;
  for (std::size_t index = 0; index < fields_.size(); index++) {
    if (form.fields >> index & 1) fields_[index].sharpen(symbols);
  }
  for (int n = 0; n < payload_symbols_; n++) {
    const unsigned mask = symbol_bits(form.mask, n), bits = symbol_bits(form.bits, n);
    float total = 1e-30f;
    for (int value = 0; value < mode_.tone_count; value++) total += symbols[n][value] *= ((value ^ bits) & mask) == 0;
    for (int value = 0; value < mode_.tone_count; value++) {
      symbols[n][value] = std::max(symbols[n][value] / total, kImpossible);
    }
  }
  return scrambled(symbols);
}

double SourceModel::prior_under(const Form& form, const Payload& payload) const {
  for (std::size_t i = 0; i < payload.size(); i++) {
    if ((payload[i] ^ form.bits[i]) & form.mask[i]) return 0;
  }
  int free_bits = kPayloadBits;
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
  for (const std::uint8_t byte : form.mask) free_bits -= __builtin_popcount(byte);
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
