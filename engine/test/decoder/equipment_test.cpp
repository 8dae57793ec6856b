// What real receivers, transmitters and operators do.
#include <algorithm>

#include "../../src/decoder/code.h"
#include "../../src/decoder/wander_search.h"
#include "air.h"
#include "check.h"

namespace hamdigi::test {

/// Four signals that are loud enough to show the tuning, and four near the limit of decoding.
static std::vector<Payload> send_band(Air& air, Mode name) {
  std::vector<Payload> payloads;
  for (int i = 0; i < 8; i++) {
    const float snr_db = (i % 2 ? -22.5f : -10) + penalty_db(name);
    payloads.push_back(
        air.send({400 + 310 * i + air.uniform(0, 20), air.uniform(-0.2f, 0.3f), snr_db, i % 2 ? 0 : 0.2f}));
  }
  return payloads;
}

static std::optional<Wander> wander_of(const Air& air) {
  FftPlans plans;
  const Window window(air.mode, air.audio.data(), air.audio.size(), plans);
  return find_wander(window, 200 / air.mode.tone_spacing_hz(), 3000 / air.mode.tone_spacing_hz());
}

TEST(weak_signals_decode_through_a_receiver_that_slides_bends_and_steps) {
  for (const Mode name : kModes) {
    Air air(name, 30);
    // In FT8 this step is a whole tone spacing, which leaves every tone on its comb.
    air.tuning_error_hz = [&](float s) { return 4 * s - 0.1f * s * s + (s > 0.45f * air.mode.slot_s ? 6.25f : 0); };
    const auto payloads = send_band(air, name);
    CHECK(count_found(air.decode(), payloads) >= 7);
  }
}

TEST(a_lone_signal_decodes_through_a_wandering_receiver) {
  Air air(Mode::ft8, 31);
  air.tuning_error_hz = [](float s) { return -3 * s + (s > 5 ? 4 : 0); };
  const Payload payload = air.send({1500, 0.2f, -12});
  CHECK(count_found(air.decode(), {payload}) == 1);
}

TEST(transmitters_that_drift_are_not_taken_for_the_receiver) {
  Air air(Mode::ft8, 32);
  std::vector<Payload> payloads{air.send({500, 0, -10, 0.2f}), air.send({800, 0.3f, -10, 0.2f}),
                                air.send({2800, 0.1f, -23})};
  CHECK(!wander_of(air));
  for (const float drift : {0.9f, -0.8f, 0.4f}) payloads.push_back(air.send({1800 + 500 * drift, 0, 0, 0, drift}));
  const auto wander = wander_of(air);
  CHECK(!wander || !wander->is_certain);
  CHECK(count_found(air.decode(), payloads) == payloads.size());
}

TEST(pile_ups_of_three_are_split) {
  Air air(Mode::ft8, 33);
  std::vector<Payload> payloads;
  for (int lane = 0; lane < 5; lane++) {
    for (int i = 0; i < 3; i++) {
      payloads.push_back(
          air.send({500 + 450 * lane + 1.1f * i, 0.2f + air.uniform(-0.03f, 0.03f), -14, 0.1f * (i + 1)}));
    }
  }
  CHECK(count_found(air.decode(), payloads) >= 12);
  air.request.depth = Depth::fast;
  CHECK(count_found(air.decode(), payloads) <= 9);
}

TEST(a_carrier_30_db_above_a_signal_does_not_hide_it) {
  for (const Mode name : kModes) {
    Air air(name, 34);
    std::vector<Payload> payloads;
    const float snr_db = -19 + penalty_db(name);
    for (int i = 0; i < 3; i++) {
      payloads.push_back(air.send({600.0f + 700 * i, 0.1f, snr_db}));
      air.add_carrier(600 + 700 * i + (0.5f + 0.8f * i) * air.mode.tone_spacing_hz(),
                      std::pow(10.0f, (snr_db + 30) / 20));
    }
    CHECK(count_found(air.decode(), payloads) == 3);
  }
}

TEST(a_station_that_starts_3_4_s_late_decodes) {
  Air air(Mode::ft8, 35);
  const Payload payload = air.send({1000, 3.4f, -17});
  const auto decodes = air.decode();
  CHECK(count_found(decodes, {payload}) == 1);
  CHECK_NEAR(decodes[0].dt_s, 3.4, 0.01);
}

TEST(half_a_signal_one_costas_array_away_is_not_read_as_a_word) {
  // Once in some hundred signals, one half happens to be the other half of a word. Here every one is.
  Air air(Mode::ft8, 36);
  constexpr int kShift = 36;
  for (int i = 0; i < 6; i++) {
    Tones tones = tones_of(air.mode, encode(air.mode, air.random_payload()));
    std::swap_ranges(tones.begin(), tones.begin() + kShift, tones.begin() + kShift);
    air.send_tones({400.0f + 400 * i, 0.2f + (i % 2 ? kShift : -kShift) * air.mode.symbol_s(), 10}, tones);
  }
  CHECK(air.decode().empty());
}

}  // namespace hamdigi::test
