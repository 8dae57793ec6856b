#include "pileup.h"

#include <algorithm>

namespace hamdigi {

namespace {

constexpr std::size_t kMaxMembers = 3;  // At 1: FT4 pile-ups -62.
/// How often each member is read again.
constexpr std::size_t kRounds = 2;  // Flat.
/// Where further members are looked for, to either side of the first.
constexpr float kReachTones = 1.5f;      // Flat.
constexpr float kReachS = 0.3f;          // At 0.15: pile-ups -12.
constexpr float kMinMemberSync = 16.0f;  // At 32: FT4 pile-ups -45.
/// A member whose Costas arrays are less certain than this is a ghost of the others, and would draw them off.
constexpr float kMinMemberLogOdds = 2.0f;  // Flat.

}  // namespace

std::optional<Codeword> Pileup::split(Position at) {
  word_.reset();
  for (std::optional<Position> next = at; next && join(*next) && members_.size() < kMaxMembers;)
    next = find_another(at);

  for (std::size_t turns = members_.size() > 1 && !word_ ? kRounds * members_.size() : 0; turns > 0; turns--) {
    const Position again = members_.front().signal.position();
    window_.add(members_.front().removed, 1);
    members_.erase(members_.begin());
    if (!join(again)) break;
  }
  for (const Member& member : members_) window_.add(member.removed, 1);
  members_.clear();
  return word_;
}

bool Pileup::join(Position at) {
  ToneTable leftover{};
  for (const Member& member : members_) add_leftover(window_.mode(), member.signal, at, leftover);
  word_ = decoder_.decode_among(at, leftover);
  if (word_ || decoder_.signal().sync_log_odds() < kMinMemberLogOdds) return false;
  Member& member = members_.emplace_back();
  member.signal = decoder_.signal().soft_signal(member.removed);
  window_.to_spectrum(member.removed);
  window_.add(member.removed, -1);
  return true;
}

std::optional<Position> Pileup::find_another(Position near) {
  const int first_tone = std::max(0, static_cast<int>(near.tone0) - kSearchedTones / 2);
  const float symbols = kReachS / window_.mode().symbol_s();
  const Region region{near + Position{-kReachTones, -symbols}, near + Position{kReachTones, symbols}};
  Strip strip;
  whiten_strip(window_, first_tone, strip);
  std::vector<Candidate> found;
  search_.run(strip, region, tones_within(region, first_tone), {0, kMinMemberSync}, found);
  sort_best_first(found);
  return found.empty() ? std::nullopt : std::optional(found[0].at);
}

}  // namespace hamdigi
