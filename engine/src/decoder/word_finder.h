#pragma once

#include <optional>

#include "demodulator.h"
#include "effort.h"
#include "osd.h"
#include "source_model.h"

namespace hamdigi {

/// Looks for the codeword in a demodulated candidate, form by form, and accepts one only on the odds that it was sent.
class WordFinder {
 public:
  WordFinder(const ModeSpec& mode, const Priors& priors, const Effort& effort)
      : mode_(mode), effort_(effort), source_(mode, priors) {}

  [[nodiscard]] std::optional<Codeword> find(const Demodulator& signal, float offset_hz, float dt_s);

 private:
  [[nodiscard]] float placement_penalty(const Demodulator& signal) const;
  [[nodiscard]] float promise_of(const SymbolTable& symbols) const;
  [[nodiscard]] std::optional<Codeword> try_form(const Demodulator& signal, const SymbolTable& symbols);
  [[nodiscard]] bool is_convincing(const Demodulator& signal, const Codeword& word) const;

  const ModeSpec& mode_;
  const Effort& effort_;
  SourceModel source_;
  ListDecoder lists_;
};

}  // namespace hamdigi
