#include "air.h"
#include "check.h"

namespace hamdigi::test {

TEST(every_depth_reports_payload_snr_dt_and_offset) {
  for (const Mode name : kModes) {
    Air air(name, 10);
    const Transmission sent[] = {
        {200, -0.4f, -15 + penalty_db(name)}, {1501.3f, 0, 20}, {3000, 0.65f, -8 + penalty_db(name)}};
    const Payload payloads[] = {air.send(sent[0]), air.send(sent[1]), air.send(sent[2])};
    for (const Depth depth : {Depth::fast, Depth::normal, Depth::deep}) {
      air.request.depth = depth;
      const auto decodes = air.decode();
      CHECK(decodes.size() == 3);
      for (int i = 0; i < 3; i++) {
        const Decode* decode = find(decodes, payloads[i]);
        CHECK(decode);
        CHECK_NEAR(decode->snr_db, sent[i].snr_db, 1.5);
        CHECK_NEAR(decode->dt_s, sent[i].dt_s, 0.005);
        CHECK_NEAR(decode->offset_hz, sent[i].offset_hz, 0.2);
      }
    }
  }
}

/// Of ten signals side by side, how many decode. Nothing else may.
static std::size_t decoded_of_ten(Mode name, Transmission each) {
  Air air(name, 11);
  std::vector<Payload> payloads;
  for (int i = 0; i < 10; i++) {
    each.offset_hz = 300 + 260 * i + air.uniform(0, 20), each.dt_s = air.uniform(-0.3f, 0.5f);
    payloads.push_back(air.send(each));
  }
  return count_found(air.decode(), payloads);
}

TEST(weak_signals_decode_without_priors) {
  for (const Mode name : kModes) CHECK(decoded_of_ten(name, {0, 0, -23 + penalty_db(name)}) >= 8);
}
TEST(fading_signals_decode) {
  for (const Mode name : kModes) CHECK(decoded_of_ten(name, {0, 0, -19 + penalty_db(name), 1}) >= 8);
}
TEST(drifting_signals_decode) { CHECK(decoded_of_ten(Mode::ft8, {0, 0, -22.5f, 0, 0.1f}) >= 8); }
TEST(steeply_drifting_signals_decode) {
  CHECK(decoded_of_ten(Mode::ft8, {0, 0, -20, 0, -0.95f}) >= 9);
  CHECK(decoded_of_ten(Mode::ft4, {0, 0, -17.5f, 0, 0.95f}) >= 8);
}
TEST(fluttering_signals_decode) { CHECK(decoded_of_ten(Mode::ft8, {0, 0, -6, 8}) >= 7); }

TEST(the_snr_of_a_fluttering_signal_counts_its_spill) {
  float error_db = 0, count = 0;
  for (const unsigned seed : {18, 19, 20}) {
    Air air(Mode::ft8, seed);
    for (int i = 0; i < 10; i++) air.send({300 + 260 * i + air.uniform(0, 20), air.uniform(0, 0.5f), -8, 10});
    for (const Decode& decode : air.decode()) error_db += std::abs(decode.snr_db + 8), count++;
  }
  CHECK(count >= 18 && error_db / count < 2);
}

TEST(a_second_look_finds_signals_whose_costas_arrays_have_faded) {
  Air air(Mode::ft8, 16), clean(Mode::ft8, 17, 0);
  for (int i = 0; i < 10; i++) clean.send({300 + 260 * i + air.uniform(0, 20), 0, -19});
  for (std::size_t n = 0; n < air.audio.size(); n++) {
    const int symbol = static_cast<int>(n - kFirstSyncS * kSampleRateHz) / air.mode.symbol_samples;
    air.audio[n] += clean.audio[n] * (symbol % 36 < 7 ? 0.35f : 1.0f);
  }
  const auto sent = clean.decode(), heard = air.decode();
  CHECK(sent.size() == 10 && heard.size() >= 6);
  for (const Decode& decode : heard) CHECK(find(sent, decode.payload));
  air.request.depth = Depth::fast;
  CHECK(air.decode().size() <= 3);
}

TEST(a_weak_signal_decodes_under_two_stronger_ones) {
  for (const Mode name : kModes) {
    Air air(name, 12);
    const float tone_hz = air.mode.tone_spacing_hz(), db = penalty_db(name);
    const Payload payloads[] = {air.send({1000, 0.1f, 8 + db, 0.2f}),
                                air.send({1000 + 0.3f * tone_hz, 0.33f, -3 + db, 0.2f}),
                                air.send({1000 - 1.4f * tone_hz, -0.1f, -16 + db})};
    const auto decodes = air.decode();
    CHECK(decodes.size() == 3);
    for (const Payload& payload : payloads) CHECK(find(decodes, payload));
  }
}

TEST(the_priority_offset_comes_first_and_can_be_all) {
  Air air(Mode::ft4, 13);
  air.send({600, 0, 10});
  const Payload partner = air.send({2200, 0, -14});
  air.request.priority_hz = 2190;
  const auto all = air.decode();
  CHECK(all.size() == 2 && all[0].payload == partner);
  air.request.priority_only = true;
  const auto only = air.decode();
  CHECK(only.size() == 1 && only[0].payload == partner);
}

TEST(a_window_may_begin_before_its_slot) {
  Air air(Mode::ft2, 14);
  const Payload payload = air.send({900, 0.1f, -5});
  air.request.start_s = -2;
  CHECK(air.decode().empty());
  air.request.dt_s = Range{-2.5f, 0};
  const auto decodes = air.decode();
  CHECK(find(decodes, payload));
  CHECK_NEAR(decodes[0].dt_s, -1.9, 0.005);
}

TEST(a_stop_ends_the_work_and_keeps_what_was_found) {
  Air air(Mode::ft4, 15);
  for (int i = 0; i < 5; i++) air.send({500.0f + 400 * i, 0, 0});
  int found = 0;
  air.request.should_stop = [&] { return found == 2; };
  Decoder decoder;
  CHECK(!decoder.decode(air.audio.data(), air.audio.size(), air.request, [&](const Decode&) { found++; }) &&
        found == 2);
  air.request.should_stop = nullptr;
  CHECK(decoder.decode(air.audio.data(), air.audio.size(), air.request, [&](const Decode&) { found++; }) && found == 7);
}

}  // namespace hamdigi::test
