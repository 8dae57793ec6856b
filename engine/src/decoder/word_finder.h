#pragma once

#include <optional>

#include "demodulator.h"
#include "effort.h"
#include "expectation.h"
#include "osd.h"

namespace hamdigi {

/// Looks for the codeword in a demodulated candidate, form by form. A signal that yields none leaves a trace.
///
/// The lists are the costly part. Whether they are run, and how long they are, follows from an attempt's *prospect*:
/// its promise less a handicap for each sign that it will fail.
class WordFinder {
 public:
  struct Finding {
    std::optional<Codeword> word;
    float promise;  // The log-odds that the right word was expected to reach, under the best form.
  };

  WordFinder(const ModeSpec& mode, const Priors& priors, const Effort& effort, Traces& traces)
      : mode_(mode), effort_(effort), traces_(traces), expected_(mode, priors) {}

  /// By belief propagation alone, which is enough for most signals.
  [[nodiscard]] std::optional<Codeword> find_plainly(const Demodulator& signal, float offset_hz, float dt_s);
  /// `handicap` is what earlier failures on the same signal take off its prospect.
  [[nodiscard]] Finding find(const Demodulator& signal, float offset_hz, float dt_s, float handicap);

 private:
  [[nodiscard]] float promise_of(const SymbolTable& symbols) const;
  [[nodiscard]] Finding try_forms(const Demodulator& signal, float handicap);
  [[nodiscard]] std::optional<Codeword> try_form(const Demodulator& signal, const SymbolTable& symbols, float prospect);

  const ModeSpec& mode_;
  const Effort& effort_;
  Traces& traces_;
  Expectation expected_;
  ListDecoder lists_;
};

}  // namespace hamdigi
