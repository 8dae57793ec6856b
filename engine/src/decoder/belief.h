#pragma once

#include <optional>

#include "code.h"
#include "simd.h"

namespace hamdigi {

/// Belief propagation on the LDPC code. Messages are odds of 0 over 1, so that no step needs exp or log.
class BeliefPropagation {
 public:
  BeliefPropagation(const ModeSpec& mode, const SymbolTable& symbols);

  /// Runs up to `rounds` more rounds, and gives the word if they settle on one with a right CRC.
  std::optional<Codeword> run(int rounds);
  /// The symbols' probabilities with what the checks say so far, toned down: loops make the checks overconfident.
  [[nodiscard]] SymbolTable posterior() const;

  static constexpr int kCheckSlots = 84, kCheckWidth = 7;

 private:
  void update_checks();
  void update_bits();
  [[nodiscard]] bool checks_hold() const;

  const ModeSpec& mode_;
  const SymbolTable& symbols_;
  std::array<float, kCodeBits> channel_odds_;
  std::array<float, kCodeBits + 1> odds_;  // The last entry pads short checks: a bit that is surely 0.
  std::array<float, kCheckWidth * kCheckSlots> from_check_;
};

}  // namespace hamdigi
