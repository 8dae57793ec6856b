#include <algorithm>

#include "../../src/decoder/belief.h"
#include "../../src/decoder/demodulator.h"
#include "../../src/decoder/osd.h"
#include "../../src/decoder/search.h"
#include "../../src/decoder/source_model.h"
#include "../../src/decoder/subtraction.h"
#include "air.h"
#include "check.h"

namespace hamdigi::test {

/// The soft symbols of a word on an ideal coherent channel with this SNR in a symbol.
static SymbolTable noisy_symbols(Air& air, const Codeword& word, float snr) {
  SymbolTable symbols{};
  const int bits = air.mode.bits_per_symbol;
  for (int n = 0; n < air.mode.data_symbols(); n++) {
    float metric[kMaxTones] = {};
    for (int value = 0; value < air.mode.tone_count; value++) metric[value] = std::sqrt(2 * snr) * air.normal();
    metric[word.bits(n * bits, bits)] += 2 * snr;
    normalise_log_probabilities(metric, air.mode.tone_count, symbols[n].data());
  }
  return symbols;
}

static Position position_of(const ModeSpec& mode, float offset_hz, float dt_s) {
  return {offset_hz / mode.tone_spacing_hz(), (dt_s + kFirstSyncS) / mode.symbol_s()};
}

TEST(vector_functions_agree_with_the_library) {
  for (float x = -30; x < 30; x += 0.0137f) {
    CHECK_NEAR(vexp(splat(x))[0] / std::exp(x), 1, 2e-4);
    CHECK_NEAR(vlog(splat(std::exp(x)))[1], x, 2e-4);
    CHECK_NEAR(std::abs(lane_of(phasor(splat(x)), 2) - std::polar(1.0f, kTwoPi * (x - std::round(x)))), 0, 1e-4);
  }
}

TEST(a_codeword_returns_its_payload_and_a_flipped_bit_spoils_it) {
  for (const Mode name : kModes) {
    Air air(name, 1);
    for (int bit = 0; bit < kCodeBits; bit++) {
      const Payload payload = air.random_payload();
      Codeword word = encode(air.mode, payload);
      CHECK(is_codeword(word) && payload_of(air.mode, word) == payload);
      word.flip(bit);
      CHECK(!is_codeword(word));
    }
  }
}

TEST(the_lists_find_most_words_where_belief_propagation_finds_few) {
  for (const Mode name : {Mode::ft8, Mode::ft4}) {
    Air air(name, 2);
    ListDecoder lists;
    int by_belief = 0, by_lists = 0, when_clear = 0;
    for (int trial = 0; trial < 40; trial++) {
      const Codeword word = encode(air.mode, air.random_payload());
      const SymbolTable clear = noisy_symbols(air, word, 4),
                        weak = noisy_symbols(air, word, name == Mode::ft8 ? 1.7f : 1.45f);
      when_clear += BeliefPropagation(air.mode, clear).run(20) == word;
      by_belief += BeliefPropagation(air.mode, weak).run(20) == word;
      const auto found = lists.decode(air.mode, weak, weak, 2000);
      CHECK(std::all_of(found.begin(), found.end(), is_codeword));
      by_lists += !found.empty() && found[0] == word;
    }
    CHECK(when_clear > 36 && by_belief < 12 && by_lists > 24);
  }
}

TEST(the_source_model_picks_the_value_that_was_sent_and_prices_it) {
  for (const Mode name : {Mode::ft8, Mode::ft4}) {
    Air air(name, 3);
    const Payload payload = air.random_payload();
    const std::uint32_t sent = payload_bits(payload, 29, 29);
    Priors priors;
    priors.fields = {{29, 29, {sent ^ 0x1555555u, sent, sent ^ 0xabcdef7u}, {1 / 3.0f, 1 / 3.0f, 1 / 3.0f}}};
    priors.forms.resize(2);
    std::sort(priors.fields[0].values.begin(), priors.fields[0].values.end());
    priors.forms[1].fields = 1;
    priors.tables.emplace_back(priors.fields[0]);

    SourceModel source(air.mode, priors);
    const Codeword word = encode(air.mode, payload);
    source.weigh(noisy_symbols(air, word, 2), 1000, 0);
    CHECK(source.fits()[0].form == &priors.forms[1] && source.log_gain() > 4);
    CHECK_NEAR(source.log_prior(payload), -std::log(3.0) - 48 * std::log(2.0), 1e-3);
    const SymbolTable sharpened = source.symbols_given(priors.forms[1]);
    const int bits = air.mode.bits_per_symbol;
    for (int n = 30 / bits; n < 57 / bits; n++) CHECK(sharpened[n][word.bits(n * bits, bits)] > 0.99f);
  }
}

TEST(a_field_s_gain_and_factors_are_those_of_a_sum_over_its_values) {
  for (const Mode name : {Mode::ft8, Mode::ft4}) {
    Air air(name, 8);
    const int bits = air.mode.bits_per_symbol;
    for (int trial = 0; trial < 40; trial++) {
      // Whole symbols, so that the sum is exact. Every other field is full enough to be a matrix.
      Field field{bits * (trial % 7), bits * (1 + trial % (12 / bits)), {}, {}};
      for (std::uint32_t value = 0; value < 1u << field.width; value++) {
        if (value > 0 && air.uniform(0, 1) > (trial / 2 % 2 ? 0.5f : 0.03f)) continue;
        field.values.push_back(value), field.probabilities.push_back(air.uniform(0.1f, 1));
      }
      const SymbolTable symbols = noisy_symbols(air, encode(air.mode, air.random_payload()), 0.3f);
      const int first = field.first_bit / bits, count = field.width / bits;
      double gain = 0, with_first_zero = 0;
      for (std::size_t i = 0; i < field.values.size(); i++) {
        double term = field.probabilities[i];
        for (int n = 0; n < count; n++) {
          term *= air.mode.tone_count *
                  symbols[first + n][field.values[i] >> (count - 1 - n) * bits & (air.mode.tone_count - 1)];
        }
        gain += term, with_first_zero += field.values[i] >> (count - 1) * bits == 0 ? term : 0;
      }
      const FieldTable table(field);
      FieldModel model(air.mode, table);
      model.weigh(symbols);
      CHECK_NEAR(model.gain() / gain, 1, 1e-3);
      SymbolTable sharpened = symbols;
      model.sharpen(sharpened);
      CHECK_NEAR(sharpened[first][0], with_first_zero / gain, 5e-3);
    }
  }
}

TEST(the_search_puts_a_weak_signal_first_and_the_demodulator_settles_its_place) {
  for (const Mode name : kModes) {
    Air air(name, 4);
    air.send({1234.5f, 0.123f, -19 + penalty_db(name)});
    const Position truth = position_of(air.mode, 1234.5f, 0.123f);
    FftPlans plans;
    const Window window(air.mode, air.audio.data(), air.audio.size(), plans);
    Strip strip;
    whiten_strip(window, static_cast<int>(truth.tone0) - 20, strip);
    std::vector<Candidate> found;
    Search(window).run(strip, {{truth.tone0 - 20, 0}, {truth.tone0 + 30, 40}}, ~WantedTones{}, {1, 12}, found);
    CHECK(!found.empty());
    const Position best =
        std::max_element(found.begin(), found.end(), [](auto a, auto b) { return a.sync < b.sync; })->at;
    CHECK_NEAR(best.tone0, truth.tone0, 0.1);
    CHECK_NEAR(best.start, truth.start, 0.06);

    Demodulator demodulator(window);
    CHECK(demodulator.screen({truth.tone0 + 9, 3}, 0, sync_pilots(air.mode), {}) < 10);
    CHECK(demodulator.screen(best, 0, sync_pilots(air.mode), {}, 0) > 100 && demodulator.demodulate() > 100);
    CHECK_NEAR(demodulator.position().tone0, truth.tone0, 0.003);
    CHECK_NEAR(demodulator.position().start, truth.start, 0.02);
  }
}

TEST(the_whole_frame_moves_a_misplaced_candidate_home) {
  for (const Mode name : kModes) {
    Air air(name, 7);
    air.send({1500, 0.2f, -18 + penalty_db(name), 0.5f});
    const Position truth = position_of(air.mode, 1500, 0.2f);
    FftPlans plans;
    const Window window(air.mode, air.audio.data(), air.audio.size(), plans);
    Demodulator demodulator(window);
    for (const Position error : {Position{0.35f, -0.12f}, Position{-0.3f, 0.15f}}) {
      const float misplaced = demodulator.screen(truth + error, 0, sync_pilots(air.mode), {});
      CHECK(demodulator.realign() > misplaced + 50);
      demodulator.demodulate();
      CHECK_NEAR(demodulator.position().tone0, truth.tone0, 0.05);
      CHECK_NEAR(demodulator.position().start, truth.start, 0.03);
    }
  }
}

TEST(a_reply_s_calls_find_and_track_a_signal_below_the_search_s_reach) {
  for (const Mode name : kModes) {
    Air air(name, 6);
    const Payload payload = air.send({1503, 0.2f, -26.5f + penalty_db(name)});
    Form form{1, 0, {1500, 0, 10, 30}, {0xff, 0xff, 0xff, 0xff, 0xff, 0xff, 0xff, 0xc0}, payload, 0};
    Priors priors;
    priors.forms = {Form{}, form, form};
    CHECK(expected_replies(air.mode, priors, 1600).empty());
    const auto replies = expected_replies(air.mode, priors, 1500);
    CHECK(replies.size() == 1);

    FftPlans plans;
    const Window window(air.mode, air.audio.data(), air.audio.size(), plans);
    const Region region{position_of(air.mode, 1490, -1), position_of(air.mode, 1510, 2)};
    const Position best = search_by_pilots(window, replies[0].pilots, region).at(0);
    CHECK_NEAR(best.start, position_of(air.mode, 1503, 0.2f).start, 0.15);

    Demodulator demodulator(window);
    demodulator.screen(best, 0, replies[0].pilots, {});
    demodulator.demodulate();
    demodulator.read(Reading::gaussian);
    CHECK(demodulator.evidence_of(tones_of(air.mode, encode(air.mode, payload))) > demodulator.evidence() + 20);
  }
}

TEST(subtraction_takes_a_fading_signal_down_by_30_db_from_a_misplaced_start) {
  for (const Mode name : kModes) {
    Air air(name, 5, 0.01f);
    const Payload payload = air.send({1500, 0.2f, 0, 0.5f});
    FftPlans plans;
    Window window(air.mode, air.audio.data(), air.audio.size(), plans);
    const Position truth = position_of(air.mode, 1500, 0.2f);
    const auto power = [&] {
      Baseband band;
      window.extract(truth.tone0, 4, 16, band);
      float sum = 0;
      for (const Complex sample : band.samples) sum += power_of(sample);
      return sum;
    };
    const float before = power();
    Signal signal{
        payload, tones_of(air.mode, encode(air.mode, payload)), {truth.tone0 + 0.1f, truth.start - 0.25f}, 0, 0, {}};
    Subtractor(window).subtract(signal);
    CHECK(power() < before / 1000);
    CHECK_NEAR(signal.at.start, truth.start, 0.01);
  }
}

}  // namespace hamdigi::test
