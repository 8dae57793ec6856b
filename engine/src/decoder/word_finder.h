#pragma once

#include <optional>

#include "demodulator.h"
#include "effort.h"
#include "expectation.h"
#include "osd.h"

namespace hamdigi {

/// Looks for the codeword in a demodulated candidate, form by form. A signal that yields none leaves a trace.
class WordFinder {
 public:
  struct Finding {
    std::optional<Codeword> word;
    float promise;  // The log-odds that the right word was expected to reach, under the best form.
  };

  WordFinder(const ModeSpec& mode, const Priors& priors, const Effort& effort, Traces& traces)
      : mode_(mode), effort_(effort), traces_(traces), expected_(mode, priors) {}

  [[nodiscard]] Finding find(const Demodulator& signal, float offset_hz, float dt_s);

 private:
  [[nodiscard]] float promise_of(const SymbolTable& symbols) const;
  [[nodiscard]] std::optional<Codeword> try_form(const Demodulator& signal, const SymbolTable& symbols, float promise);

  const ModeSpec& mode_;
  const Effort& effort_;
  Traces& traces_;
  Expectation expected_;
  ListDecoder lists_;
};

}  // namespace hamdigi
