#pragma once

#include "demodulator.h"
#include "expectation.h"

namespace hamdigi {

/// What two other explanations of the cells take off a word's log-odds: noise alone, and a signal that lies elsewhere
/// and matches the Costas arrays here by chance. `log_gain` is that of `Expectation`.
[[nodiscard]] float placement_penalty(const Demodulator& signal, float log_gain);

/// Sets the word against all that is expected, each with random parity, and against noise. The priors count on both
/// sides: otherwise a real but unreadable CQ would lend its evidence to an invented call.
[[nodiscard]] bool is_convincing(const ModeSpec& mode, const Demodulator& signal, const Expectation& expected,
                                 const Codeword& word);

}  // namespace hamdigi
