#pragma once

#include <optional>
#include <vector>

#include "candidate_decoder.h"

namespace hamdigi {

/// Demodulates signals of like strength on one frequency jointly. None can be decoded and subtracted first, so each is
/// subtracted as far as it is known: the mean of all that it may have sent. The others are then read with that gone,
/// and with less weight on the cells where it is in doubt, which makes them better known in turn.
class Pileup {
 public:
  Pileup(Window& window, CandidateDecoder& decoder, Search& search)
      : window_(window), decoder_(decoder), search_(search) {}

  /// The first word that any signal at or under `at` gives, which `CandidateDecoder::signal` then describes. The window
  /// is left as it was.
  [[nodiscard]] std::optional<Codeword> split(Position at);

 private:
  struct Member {
    SoftSignal signal;
    Baseband removed;
  };

  /// Reads the signal at `at`, and subtracts it as a new member. False if that ends the work: it has given its word, or
  /// has proved to be no signal.
  bool join(Position at);
  [[nodiscard]] std::optional<Position> find_another(Position near);

  Window& window_;
  CandidateDecoder& decoder_;
  Search& search_;
  std::vector<Member> members_;
  std::optional<Codeword> word_;
};

}  // namespace hamdigi
