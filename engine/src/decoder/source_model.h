#pragma once

#include <vector>

#include "code.h"
#include "priors.h"

namespace hamdigi {

/// Weighs a candidate's payload symbols against the priors: which forms fit, and what each implies for the symbols.
class SourceModel {
 public:
  struct Fit {
    const Form* form;
    float log_posterior;
  };

  SourceModel(const ModeSpec& mode, const Priors& priors);

  /// Takes up a candidate. Everything below refers to the latest one.
  void weigh(const SymbolTable& symbols, float offset_hz, float dt_s);

  /// The forms that apply, best first.
  [[nodiscard]] const std::vector<Fit>& fits() const { return fits_; }
  /// ln of how much likelier the payload symbols are under the priors than for random bits.
  [[nodiscard]] float log_gain() const { return log_gain_; }
  /// The symbols' probabilities if the payload is of this form.
  [[nodiscard]] SymbolTable symbols_given(const Form& form);
  /// ln of a payload's prior weight at the candidate's place.
  [[nodiscard]] float log_prior(const Payload& payload) const;
  /// The greatest `Form::caution` among the forms that allow it.
  [[nodiscard]] float caution(const Payload& payload) const;

 private:
  [[nodiscard]] unsigned symbol_bits(const Payload& payload, int symbol) const;
  [[nodiscard]] SymbolTable scrambled(const SymbolTable& symbols) const;
  [[nodiscard]] double fixed_bits_gain(const Form& form) const;
  [[nodiscard]] double prior_under(const Form& form, const Payload& payload) const;

  const ModeSpec& mode_;
  const Priors& priors_;
  const int payload_symbols_;
  std::array<std::uint8_t, kMaxDataSymbols> scrambling_{};
  SymbolTable plain_;  // With the scrambling taken off.
  std::vector<FieldModel> fields_;
  std::vector<Fit> fits_;
  float log_gain_ = 0;
};

}  // namespace hamdigi
