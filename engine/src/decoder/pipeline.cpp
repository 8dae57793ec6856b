#include "pipeline.h"

#include <algorithm>
#include <cmath>
#include <limits>

#include "carriers.h"
#include "frame_search.h"
#include "wander_fit.h"
#include "wander_search.h"

namespace hamdigi {

namespace {

constexpr float kPriorityReachHz = 25.0f;  // Flat.
constexpr float kMaxOffsetHz = 5500.0f;
/// A subtraction changes the cells of candidates up to this many tone spacings beyond its own tones.
constexpr float kNeighbourMargin = 0.5f;  // Flat.

/// How much lower the search goes where a station is expected.
constexpr float kExpectedSyncBonus = 3.0f;  // Flat.
/// The `sync` of a candidate that was not found by its Costas arrays.
constexpr float kNoSync = 0;

/// A word at a decode's place that shares this much more than chance of its data tones is that signal's residue.
constexpr float kResidueShare = 0.4f;  // At 0.2: off-air -15.
constexpr float kResidueReach = 0.7f;  // Flat.

/// The decoded signals are asked about the tuning this often at most, and no more once this many have called it right.
constexpr int kMaxTuningFits = 3;          // Flat.
constexpr std::size_t kSureWitnesses = 5;  // Flat.

void keep_best(std::vector<Candidate>& candidates, std::size_t count) {
  sort_best_first(candidates);
  candidates.resize(std::min(candidates.size(), count));
}

}  // namespace

Pipeline::Pipeline(Window& window, const DecodeRequest& request, Traces& traces, const DecodeHandler& on_decode)
    : window_(window),
      mode_(window.mode()),
      request_(request),
      traces_(traces),
      on_decode_(on_decode),
      axes_(mode_, request.start_s),
      effort_(effort_of(request.depth)),
      priors_(parse_priors(request.priors)),
      decoder_(window, axes_, priors_, effort_, traces),
      subtractor_(window),
      noise_(mode_),
      search_(window),
      fits_left_(kMaxTuningFits) {}

bool Pipeline::run() {
  if (!std::isfinite(request_.start_s)) return true;
  traces_.open_slot(request_.mode, priors_.sequels);
  expected_places_ = traces_.places();
  expected_places_.insert(expected_places_.end(), priors_.places.begin(), priors_.places.end());

  // A signal on the very edge of the band may be measured just outside it.
  const float margin_hz = 0.5f * mode_.tone_spacing_hz();
  const Region band = region_of({request_.offset_hz.min - margin_hz, request_.offset_hz.max + margin_hz});
  if (band.is_empty()) return true;
  const auto wander = find_wander(window_, band.low.tone0, band.high.tone0);
  if (wander && wander->is_certain) retune(wander->error);
  remove_carriers(window_, band.low.tone0, band.high.tone0 + mode_.tone_count);
  subtract_known();
  follow_tuning();
  decode_all(band);
  // If what is loud has not decoded as it is, a wander that only a few signals showed gets its turn.
  if (wander && !is_retuned_ && signals_.size() <= wander->witnesses && !should_stop()) {
    retune(wander->error);
    decode_all(band);
  }
  return !stopped_;
}

void Pipeline::decode_all(const Region& band) {
  const std::optional<float> priority_hz = request_.priority_hz;
  if (priority_hz) {
    decode_region(region_of({*priority_hz - kPriorityReachHz, *priority_hz + kPriorityReachHz}));
    match_replies();
  }
  if (request_.priority_only) return;

  const std::size_t first_elsewhere = signals_.size();
  decode_region(band);
  const float priority_tone = axes_.position_of(priority_hz.value_or(0), 0).tone0;
  if (priority_hz && changed_near(priority_tone, priority_tone, first_elsewhere)) match_replies();
}

bool Pipeline::follow_tuning() {
  if (fits_left_ == 0 || signals_.size() < 2) return false;
  const auto error = fit_wander(window_, signals_);
  fits_left_ = error || signals_.size() < kSureWitnesses ? fits_left_ - 1 : 0;
  if (error) retune(*error);
  return error.has_value();
}

void Pipeline::retune(TuningError error) {
  // Offsets count from the mean tuning during a punctual signal, on which all requests for a slot agree.
  const float length = mode_.symbol_count, zero = mean_error(error, axes_.position_of(0, 0).start, length);
  for (float& tones : error) tones -= zero;
  for (Signal& signal : signals_) subtractor_.put_back(signal);
  window_.retune(error);
  is_retuned_ = true;
  for (Signal& signal : signals_) {
    const float early = mean_error(error, signal.at.start, length / 2),
                late = mean_error(error, signal.at.start + length / 2, length / 2);
    signal.at.tone0 -= (early + late) / 2, signal.drift -= (late - early) / (length / 2);
    subtractor_.subtract(signal);
  }
  decoder_.forget_attempts(-std::numeric_limits<float>::infinity(), std::numeric_limits<float>::infinity());
}

bool Pipeline::should_stop() { return stopped_ = stopped_ || (request_.should_stop && request_.should_stop()); }

bool Pipeline::is_within(const Place& place, Position at) const {
  return place.contains(axes_.offset_hz_of(at), axes_.dt_s_of(at));
}

bool Pipeline::is_expected(Position at) const {
  return std::any_of(expected_places_.begin(), expected_places_.end(),
                     [&](const Place& place) { return is_within(place, at); });
}

Region Pipeline::region_of(Range offset_hz) const {
  const Range dt_s = request_.dt_s.value_or(Range{mode_.min_dt_s, mode_.max_dt_s});
  Region region{axes_.position_of(std::max(offset_hz.min, 0.0f), dt_s.min),
                axes_.position_of(std::min(offset_hz.max, kMaxOffsetHz), dt_s.max)};
  // Less than half a frame cannot be decoded.
  region.low.start = std::max(region.low.start, -mode_.middle_symbol());
  region.high.start = std::min(region.high.start, window_.symbols() - mode_.middle_symbol());
  return region;
}

void Pipeline::subtract_known() {
  for (const KnownSignal& known : priors_.known) {
    const Position at = axes_.position_of(known.offset_hz, known.dt_s);
    if (at.start < -0.9f * mode_.symbol_count || at.start > window_.symbols()) continue;
    signals_.push_back({known.payload, tones_of(mode_, encode(mode_, known.payload)), at, 0, 0, {}});
    subtractor_.subtract(signals_.back());
  }
}

void Pipeline::decode_region(const Region& region) {
  if (region.is_empty()) return;
  decode_in_passes(region, search(region, std::nullopt));
  if (effort_.faded_frames > 0) decode_in_passes(region, look_again(region));
  split_pileups(region);
}

void Pipeline::split_pileups(const Region& region) {
  Pileup pileup(window_, decoder_, search_);
  for (int tries = 0; tries < effort_.pileups && !should_stop(); tries++) {
    const auto stuck = decoder_.take_stuck(region);
    if (!stuck) return;
    const auto word = pileup.split(*stuck);
    if (!word || !take(*word)) continue;
    refit_neighbours(signals_.size() - 1);
    decode_in_passes(region, search(region, signals_.size() - 1));
  }
}

void Pipeline::decode_in_passes(const Region& region, std::vector<Candidate> candidates) {
  for (int pass = 0; pass < effort_.passes; pass++) {
    const std::size_t first_new = signals_.size();
    const bool is_last = pass + 1 == effort_.passes;
    for (const Candidate& candidate : candidates) {
      if (should_stop()) return;
      // Beside a signal that has just gone, the next pass's search will know better.
      if (!is_last && candidate.sync < effort_.prompt_sync &&
          changed_near(candidate.at.tone0, candidate.at.tone0, first_new))
        continue;
      const bool is_vouched_for = candidate.sync == kNoSync || is_expected(candidate.at);
      if (const auto word = decoder_.decode(candidate, is_vouched_for)) take(*word);
    }
    if (is_last || signals_.size() == first_new) return;
    const bool is_retuned = follow_tuning();
    if (!is_retuned) refit_neighbours(first_new);
    candidates = search(region, is_retuned ? std::nullopt : std::optional(first_new));
  }
}

std::vector<Candidate> Pipeline::search(const Region& region, std::optional<std::size_t> first_change) {
  const auto is_wanted = [&](float low, float high) { return !first_change || changed_near(low, high, *first_change); };
  // Four short arrays carry less energy than three long ones, so their search has to reach further into the noise.
  const float min_sync = effort_.min_sync - static_cast<float>(mode_.sync_blocks - 3);
  const float min_expected_sync = min_sync - (expected_places_.empty() ? 0 : kExpectedSyncBonus);

  std::vector<Candidate> found, kept;
  // Starting below the region gives the noise floor something to measure on that side.
  for (int tone = std::max(0, static_cast<int>(region.low.tone0) - 16); tone <= region.high.tone0;
       tone += kSearchedTones) {
    if (should_stop()) return {};
    WantedTones wanted = tones_within(region, tone);
    for (int i = 0; i < kSearchedTones; i++) wanted[i] = wanted[i] && is_wanted(tone + i - 0.25f, tone + i + 0.75f);
    if (first_change && wanted.none()) continue;
    whiten_strip(window_, tone, strip_);
    noise_.update(tone, strip_);
    search_.run(strip_, region, wanted, {effort_.min_excess, min_expected_sync}, found);
  }
  for (Candidate candidate : found) {
    if (!is_wanted(candidate.at.tone0, candidate.at.tone0)) continue;
    if (is_expected(candidate.at)) candidate.sync += kExpectedSyncBonus;
    if (candidate.sync >= min_sync) kept.push_back(candidate);
  }
  keep_best(kept, effort_.max_candidates);
  return kept;
}

std::vector<Candidate> Pipeline::look_again(const Region& region) {
  std::vector<Candidate> found;
  for (int tone = static_cast<int>(region.low.tone0); tone <= region.high.tone0; tone += kSearchedTones) {
    if (should_stop()) return {};
    search_frames(window_, tone, region, found);
  }
  keep_best(found, effort_.faded_frames);
  for (Candidate& candidate : found) candidate.sync = kNoSync;

  for (const Place& place : expected_places_) {
    const Position at = axes_.position_of(place.offset_hz, place.dt_s);
    const auto is_there = [&](const Signal& signal) { return is_within(place, signal.at); };
    if (place.has_time(mode_) && region.contains(at) && std::none_of(signals_.begin(), signals_.end(), is_there)) {
      found.push_back({at, kNoSync});
    }
  }
  return found;
}

float Pipeline::neighbour_reach() const { return mode_.tone_count + kNeighbourMargin; }

bool Pipeline::changed_near(float low_tone, float high_tone, std::size_t first) const {
  const float reach = neighbour_reach();
  return std::any_of(signals_.begin() + first, signals_.end(), [&](const Signal& signal) {
    return signal.at.tone0 > low_tone - reach && signal.at.tone0 < high_tone + reach;
  });
}

void Pipeline::refit_neighbours(std::size_t first_new) {
  for (std::size_t i = 0; i < signals_.size() && !should_stop(); i++) {
    if (changed_near(signals_[i].at.tone0, signals_[i].at.tone0, std::max(first_new, i + 1))) {
      subtractor_.subtract(signals_[i]);
    }
  }
}

void Pipeline::match_replies() {
  for (const ExpectedReply& reply : expected_replies(mode_, priors_, *request_.priority_hz)) {
    const float reach_hz = std::min(reply.place.reach_hz, kPriorityReachHz);
    const Region region = region_of({reply.place.offset_hz - reach_hz, reply.place.offset_hz + reach_hz});
    const auto is_reply = [&](const Signal& signal) {
      return region.contains(signal.at) && has_pilots(signal.tones, reply.pilots);
    };
    if (region.is_empty() || should_stop() || std::any_of(signals_.begin(), signals_.end(), is_reply)) continue;
    for (const Position at : search_by_pilots(window_, reply.pilots, region)) {
      if (const auto word = decoder_.decode(at, reply.pilots); word && take(*word)) return;
    }
  }
}

bool Pipeline::take(const Codeword& word) {
  const Demodulator& heard = decoder_.signal();
  Signal signal{payload_of(mode_, word), tones_of(mode_, word), heard.position(), heard.drift(), 0, {}};
  if (is_residue(signal)) return false;
  // The same message elsewhere in the band, such as a transmitter's hum sideband, is subtracted but not reported.
  const bool is_repeat = std::any_of(signals_.begin(), signals_.end(), [&](const Signal& other) {
    return other.payload == signal.payload && std::abs(other.at.start - signal.at.start) < mode_.middle_symbol();
  });
  subtractor_.subtract(signal);
  const float power = heard.is_smeared() ? signal.spread_power : signal.power;
  const float offset_hz = axes_.offset_hz_of(signal.at), dt_s = axes_.dt_s_of(signal.at);
  if (!is_repeat) on_decode_({signal.payload, noise_.snr_db(power, signal.at.tone0), dt_s, offset_hz});
  traces_.forget(offset_hz, dt_s);
  decoder_.forget_attempts(signal.at.tone0 - neighbour_reach(), signal.at.tone0 + neighbour_reach());
  signals_.push_back(std::move(signal));
  return true;
}

bool Pipeline::is_residue(const Signal& signal) const {
  const float chance = 1.0f / mode_.tone_count, limit = (chance + kResidueShare * (1 - chance)) * mode_.data_symbols();
  return std::any_of(signals_.begin(), signals_.end(), [&](const Signal& other) {
    if (std::max(std::abs(other.at.tone0 - signal.at.tone0), std::abs(other.at.start - signal.at.start)) >
        kResidueReach)
      return false;
    int shared = 0;
    for (int i = 0; i < mode_.data_symbols(); i++) {
      shared += other.tones[mode_.data_position(i)] == signal.tones[mode_.data_position(i)];
    }
    return shared > limit;
  });
}

}  // namespace hamdigi
