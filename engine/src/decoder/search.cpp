#include "search.h"

#include <algorithm>
#include <cmath>

#include "drift_search.h"

namespace hamdigi {

namespace {

/// One loud array alone is a fragment of another signal: it may count for this many times the others, and this much
/// more.
constexpr float kLoneArrayFactor = 2.0f;     // Flat.
constexpr float kLoneArrayAllowance = 6.0f;  // Flat.
/// A peak can lie this far above the best of its steps.
constexpr float kPeakOverStep = 1.1f;  // Flat.
/// A drifting candidate is dropped if a better one lies within a bin or two and a step or two.
constexpr float kRivalTones = 0.75f;   // Flat.
constexpr float kRivalSymbols = 0.4f;  // Flat.

}  // namespace

void sort_best_first(std::vector<Candidate>& candidates) {
  std::sort(candidates.begin(), candidates.end(), [](const auto& a, const auto& b) { return a.sync > b.sync; });
}

WantedTones tones_within(const Region& region, int first_tone) {
  WantedTones wanted;
  for (int i = 0; i < kSearchedTones; i++) {
    wanted[i] = first_tone + i + 0.75f >= region.low.tone0 && first_tone + i - 0.25f <= region.high.tone0;
  }
  return wanted;
}

void Search::run(const Strip& strip, const Region& region, WantedTones wanted, SearchLimits limits,
                 std::vector<Candidate>& out) {
  const int first_symbol = static_cast<int>(std::floor(region.low.start - 0.25f));
  const int frames = static_cast<int>(std::ceil(region.high.start + 0.25f)) - first_symbol;
  min_excess_ = limits.min_excess * std::sqrt(static_cast<float>(mode_.sync_symbols())), min_sync_ = limits.min_sync;
  // A stretch of samples reaches half a sample before its first.
  origin_ = {window_.zero_tone_of(strip.band), first_symbol - 0.5f / kStripTones};
  // A peak is known by its neighbours, so those are scored too.
  const WantedTones scanned = wanted | wanted << 1 | wanted >> 1;
  bins_.clear();
  for (int tone = 0; tone < kSearchedTones; tone += kLanes / 2) {
    if (scanned[tone] || scanned[tone + 1]) bins_.push_back(2 * tone);
  }

  if (bins_.empty()) return;
  arrays_.open(strip, first_symbol, frames);
  scored_.assign(1, Scored{});
  index_.assign(frames * kSearchSteps + 2, {});
  drifting_.clear();
  for (int step = 0; step < kSearchSteps; step++) {
    arrays_.measure(step);
    for (int frame = 0; frame < frames; frame++) scan(frame, step);
  }

  std::vector<Candidate> found;
  for (const Scored& scored : scored_) {
    if (max_of(scored.sync) * kPeakOverStep >= min_sync_ && wanted[scored.bin / 2]) list_peaks(scored, found);
  }
  add_drifting(found);
  std::copy_if(found.begin(), found.end(), std::back_inserter(out), [&](const Candidate& candidate) {
    return candidate.sync >= min_sync_ && region.contains(candidate.at);
  });
}

void Search::scan(int frame, int step) {
  std::array<StripRow, kMaxSyncBlocks> excess;
  std::array<int, kSearchedBins> passed;
  for (int block = 0; block < mode_.sync_blocks; block++) {
    arrays_.measure_excess(frame, block, bins_.front(), bins_.back() + 2 * kLanes, excess[block]);
  }
  int count = 0;
  for (const int first : bins_) {
    Vec sum{};
    for (int block = 0; block < mode_.sync_blocks; block++) sum += load(&excess[block][first]);
    if (max_of(sum) <= min_excess_) continue;
    for (int lane = 0; lane < kLanes; lane++) {
      passed[count] = first + lane;
      count += sum[lane] > min_excess_;
    }
  }
  for (int i = 0; i < count; i++) score(frame, step, passed[i]);

  if (!drift_parts_arrays(mode_)) return;
  // The middle array is looked for two bins up, so that the others stay within the strip.
  for (const int first : bins_) {
    const IntVec is_possible = may_drift(excess.data(), first + kDriftBins);
    for (int lane = 0, bin = first + kDriftBins; lane < kLanes; lane++, bin++) {
      const auto found = is_possible[lane] ? follow_drift(mode_, arrays_, frame, bin, min_sync_) : std::nullopt;
      if (!found) continue;
      const int timing = (frame * kSearchSteps + step) * kLanes + found->timing;
      drifting_.push_back({position_of(timing, bin, found->offset), found->sync, found->drift});
    }
  }
}

void Search::add_drifting(std::vector<Candidate>& found) {
  sort_best_first(drifting_);
  for (const Candidate& candidate : drifting_) {
    const auto is_better = [&](const Candidate& other) {
      return other.sync >= candidate.sync && std::abs(other.at.tone0 - candidate.at.tone0) < kRivalTones &&
             std::abs(other.at.start - candidate.at.start) < kRivalSymbols;
    };
    if (std::none_of(found.begin(), found.end(), is_better)) found.push_back(candidate);
  }
}

void Search::score(int frame, int step, int bin) {
  ArrayPowers sum{}, loudest{};
  for (int block = 0; block < mode_.sync_blocks; block++) {
    const ArrayPowers powers = arrays_.powers(frame, block, bin);
    for (int offset = 0; offset < kBinOffsets; offset++) {
      sum[offset] += powers[offset];
      loudest[offset] = vmax(loudest[offset], powers[offset]);
    }
  }
  Scored best{{}, {}, frame * kSearchSteps + step, bin};
  for (int offset = 0; offset < kBinOffsets; offset++) {
    const Vec sync = vmin(sum[offset], (1 + kLoneArrayFactor) * (sum[offset] - loudest[offset]) + kLoneArrayAllowance);
    best.offset = sync > best.sync ? IntVec{} + offset : best.offset;
    best.sync = vmax(sync, best.sync);
  }
  index_[best.row + 1][bin + 1] = static_cast<int>(scored_.size());
  scored_.push_back(best);
}

float Search::sync_at(int timing, int bin) const {
  return scored_[index_[(timing + kLanes) / kLanes][bin + 1]].sync[(timing + kLanes) % kLanes];
}

void Search::list_peaks(const Scored& scored, std::vector<Candidate>& out) const {
  for (int lane = 0; lane < kLanes; lane++) {
    const int timing = scored.row * kLanes + lane;
    const float peak = scored.sync[lane];
    bool is_peak = peak * kPeakOverStep >= min_sync_;
    for (int i = 0; i < 9 && is_peak; i++) is_peak = sync_at(timing + i / 3 - 1, scored.bin + i % 3 - 1) <= peak;
    if (!is_peak) continue;
    const float before = sync_at(timing - 1, scored.bin), after = sync_at(timing + 1, scored.bin);
    const float shift = before > 0 && after > 0 ? peak_shift(before, peak, after) : 0;
    out.push_back(
        {position_of(timing + shift, scored.bin, scored.offset[lane]), peak + 0.25f * (after - before) * shift});
  }
}

Position Search::position_of(float timing, int bin, float offset) const {
  return origin_ + Position{0.5f * bin + offset_tones(offset), timing_symbols(timing)};
}

}  // namespace hamdigi
