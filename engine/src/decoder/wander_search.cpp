#include "wander_search.h"

#include <algorithm>
#include <cmath>

#include "tone_map.h"

namespace hamdigi {

namespace {

constexpr int kPerTone = ToneMap::kBinsPerTone;
/// The tuning is followed over 12 tone spacings: in FT8, a slide of 5 Hz a second.
constexpr int kStates = 12 * kPerTone;
constexpr int kShifts = ToneMap::kBins - kStates;
/// From one symbol to the next it slides by at most a quarter of a tone spacing, or steps by up to two.
constexpr int kMaxSlide = kPerTone / 4;
constexpr int kMaxStep = 2 * kPerTone;
/// In log-odds: of a slide by one state, and of a step.
constexpr float kSlideCost = 1.0f;   // At 0.5: sparse wander +5. At 2: sparse wander -8.
constexpr float kStepCost = 20.0f;   // At 10: wander off-air -22.
constexpr float kSmoothingS = 0.4f;  // Flat.

constexpr std::size_t kMaxWitnesses = 8;  // At 4: wander off-air -20.
/// As shares of a witness's full score. One that gains less than the first by a path of its own is steady. One that
/// gains the second by the others' path confirms it.
constexpr float kSteadyGain = 0.05f;     // Flat.
constexpr float kConfirmingGain = 0.1f;  // At 0.05: steep -6. At 0.2: wander off-air -20, CPU +14 %.
/// Transmitters that drift do so each in its own way, but a few may agree by chance.
constexpr int kLeastConfirmations = 3;         // Flat.
constexpr float kLeastConfirmingShare = 0.6f;  // At 0.8: wander off-air -11, CPU +10 %.
/// Below this, a path that is not confirmed is not worth a second search.
constexpr float kLeastLogOdds = 20.0f;  // At 40: sparse wander -4.

/// For each symbol, the tuning as a state from 0 to `kStates`.
using Path = std::vector<int>;
using Scores = std::vector<std::array<float, kStates>>;

/// A signal, and the bin of its map that state 0 stands for.
struct Witness {
  ToneMap map;
  float steady_score;  // Its best at any one frequency.
  int shift = kShifts / 2;
};

/// Of the window's length.
struct Part {
  float from, to;
};

float move_cost(int states) { return states <= kMaxSlide ? kSlideCost * states * states : kStepCost; }

Scores add_up(const Witness* witnesses, std::size_t count) {
  Scores sum(witnesses->map.rows.size());
  for (const Witness* witness = witnesses; witness != witnesses + count; witness++) {
    for (std::size_t m = 0; m < sum.size(); m++) {
      for (int state = 0; state < kStates; state++) sum[m][state] += witness->map.rows[m][witness->shift + state];
    }
  }
  return sum;
}

/// The Viterbi algorithm.
Path best_path(const Scores& scores) {
  using Padded = std::array<float, kStates + 2 * kMaxStep>;
  std::vector<Padded> totals(scores.size());
  Padded before{};
  for (std::size_t m = 0; m < scores.size(); before = totals[m++]) {
    totals[m].fill(-1e30f);
    for (int state = 0; state < kStates; state += kLanes) {
      const float* from = &before[kMaxStep + state];
      Vec slid = load(from), stepped = slid;
      for (int move = 1; move <= kMaxSlide; move++)
        slid = vmax(slid, vmax(load(from - move), load(from + move)) - move_cost(move));
      for (int move = kMaxSlide + 1; move <= kMaxStep; move++)
        stepped = vmax(stepped, vmax(load(from - move), load(from + move)));
      store(&totals[m][kMaxStep + state], vmax(slid, stepped - kStepCost) + load(&scores[m][state]));
    }
  }
  Path path(scores.size());
  int state = static_cast<int>(std::max_element(before.begin(), before.end()) - before.begin());
  for (int m = static_cast<int>(scores.size()) - 1; m >= 0; m--) {
    const int next = state;
    const auto total = [&](int from) { return totals[m][from] - move_cost(std::abs(from - next)); };
    for (int from = next - kMaxStep; from <= next + kMaxStep; from++) state = total(from) > total(state) ? from : state;
    path[m] = state - kMaxStep;
  }
  return path;
}

/// Shifts the witness to where it suits a part of the path best, and returns its score there.
float align(Witness& witness, const Path& path, Part part = {0, 1}) {
  std::array<float, kShifts> along{};
  for (auto m = static_cast<std::size_t>(part.from * path.size()); m < part.to * path.size(); m++) {
    for (int shift = 0; shift < kShifts; shift++) along[shift] += witness.map.rows[m][shift + path[m]];
  }
  witness.shift = static_cast<int>(std::max_element(along.begin(), along.end()) - along.begin());
  return along[witness.shift];
}

float steady_score_of(const ToneMap& map) {
  ToneMap::Row steady{};
  for (const ToneMap::Row& row : map.rows) {
    for (int bin = 0; bin < ToneMap::kBins; bin++) steady[bin] += row[bin];
  }
  return *std::max_element(steady.begin(), steady.end());
}

/// By what share of the witness's full score the path beats a steady frequency.
float gain_along(Witness& witness, const Path& path) {
  return (align(witness, path) - witness.steady_score) / witness.map.full_score;
}

struct Agreement {
  Path path;
  Scores scores;
  float score = -1e30f;
};

/// Places the witnesses along the path and finds the path through them, in turn.
Agreement agree_from(const Path& first_guess, Part part, std::vector<Witness>& witnesses) {
  Agreement out{first_guess, {}, 0};
  for (int round = 0; round < 2; round++) {
    for (Witness& witness : witnesses) align(witness, out.path, round == 0 ? part : Part{0, 1});
    out.scores = add_up(witnesses.data(), witnesses.size());
    out.path = best_path(out.scores);
  }
  for (std::size_t m = 0; m < out.path.size(); m++) {
    out.score += out.scores[m][out.path[m]] - (m > 0 ? move_cost(std::abs(out.path[m] - out.path[m - 1])) : 0);
  }
  return out;
}

/// Reads the path between the states, and fits a line to the symbols around each moment, up to the nearest step.
TuningError smooth(const ModeSpec& mode, const Path& path, const Scores& scores) {
  const int symbols = static_cast<int>(path.size());
  std::vector<float> exact(symbols), weight(symbols);
  std::vector<int> steps_before(symbols);
  for (int m = 0; m < symbols; m++) {
    const float* at = &scores[m][std::clamp(path[m], 1, kStates - 2)];
    const float curvature = std::max(2 * at[0] - at[-1] - at[1], 1e-3f);
    exact[m] = path[m] + std::clamp(0.5f * (at[1] - at[-1]) / curvature, -1.5f, 1.5f);
    weight[m] = curvature;
    if (m > 0) steps_before[m] = steps_before[m - 1] + (std::abs(path[m] - path[m - 1]) > kMaxSlide);
  }
  const float width = kSmoothingS / mode.symbol_s();
  TuningError error(symbols * kTuningSteps);
  for (std::size_t i = 0; i < error.size(); i++) {
    const int own = static_cast<int>(i) / kTuningSteps, reach = static_cast<int>(2 * width);
    float w0 = 0, w1 = 0, w2 = 0, y0 = 0, y1 = 0;
    for (int m = std::max(own - reach, 0); m <= std::min(own + reach, symbols - 1); m++) {
      const float t = m + 0.5f - (i + 0.5f) / kTuningSteps, x = t / width;
      const float w = steps_before[m] == steps_before[own] ? weight[m] / (1 + x * x * x * x) : 0;
      w0 += w, w1 += w * t, w2 += w * (t * t + 0.1f), y0 += w * exact[m], y1 += w * t * exact[m];
    }
    error[i] = (y0 * w2 - y1 * w1) / (w0 * w2 - w1 * w1) / kPerTone;
  }
  return error;
}

Agreement best_agreement(const std::vector<Path>& own_paths, std::vector<Witness>& witnesses) {
  Agreement best;
  const auto offer = [&](Agreement agreement) {
    if (agreement.score > best.score) best = std::move(agreement);
  };
  // The loudest place may be two signals on top of each other, which make a poor start.
  for (std::size_t i = 0; i < std::min<std::size_t>(own_paths.size(), 2); i++)
    offer(agree_from(own_paths[i], {0, 1}, witnesses));
  // Where the path has missed a step of a whole tone spacing, some witnesses side with the part before it and some with
  // that after it. Placed by one part alone, they agree.
  for (const Part part : {Part{0, 0.4f}, Part{0.3f, 0.7f}, Part{0.6f, 1}})
    offer(agree_from(best.path, part, witnesses));
  return best;
}

/// A path always suits the signals that it was fitted to, so each witness is asked about that of the others.
int count_confirmations(std::vector<Witness>& witnesses, const Path& path) {
  int count = 0;
  for (Witness& witness : witnesses) align(witness, path);
  for (std::size_t i = 0; i < witnesses.size() && witnesses.size() > 1; i++) {
    Witness& witness = witnesses.back();
    const int shift = witness.shift;
    count += gain_along(witness, best_path(add_up(witnesses.data(), witnesses.size() - 1))) > kConfirmingGain;
    witness.shift = shift;
    std::rotate(witnesses.begin(), witnesses.begin() + 1, witnesses.end());
  }
  return count;
}

}  // namespace

std::optional<Wander> find_wander(const Window& window, float low_tone, float high_tone) {
  std::vector<Witness> witnesses;
  std::vector<Path> own_paths;
  std::size_t steady = 0;
  float steady_score = 0;
  for (const float tone0 : loud_places(window, low_tone, high_tone, kMaxWitnesses)) {
    auto map = map_tones(window, tone0);
    if (!map) continue;
    const float score = steady_score_of(*map);
    Witness& witness = witnesses.emplace_back(Witness{std::move(*map), score});
    steady_score += score;
    steady += gain_along(witness, own_paths.emplace_back(best_path(add_up(&witness, 1)))) < kSteadyGain;
    if (steady >= 2 && 2 * steady > witnesses.size()) return std::nullopt;
  }
  if (steady == witnesses.size()) return std::nullopt;

  const Agreement best = best_agreement(own_paths, witnesses);
  const int confirmations = count_confirmations(witnesses, best.path);
  const bool is_certain =
      confirmations >= kLeastConfirmations && confirmations >= kLeastConfirmingShare * witnesses.size();
  if (!is_certain && best.score - steady_score < kLeastLogOdds) return std::nullopt;
  return Wander{smooth(window.mode(), best.path, best.scores), is_certain, witnesses.size()};
}

}  // namespace hamdigi
