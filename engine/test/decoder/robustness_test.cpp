#include <algorithm>
#include <cstring>
#include <functional>
#include <limits>

#include "../../src/decoder/code.h"
#include "../../src/decoder/priors.h"
#include "air.h"
#include "check.h"

namespace hamdigi::test {

constexpr float kNan = std::numeric_limits<float>::quiet_NaN(), kInfinity = std::numeric_limits<float>::infinity();

/// In every mode, spoilt noise gives no decode, and a signal spoilt in the same way gives itself alone.
static void check_survives(const std::function<void(Air&)>& spoil, float noise_rms = 1) {
  for (const Mode name : kModes) {
    Air empty(name, 20, noise_rms), air(name, 21, noise_rms);
    spoil(empty);
    CHECK(empty.decode().empty());
    const Payload payload = air.send({1100, 0.1f, -10 + penalty_db(name)});
    spoil(air);
    const auto decodes = air.decode();
    CHECK(decodes.size() == 1 && decodes[0].payload == payload && std::isfinite(decodes[0].snr_db));
    CHECK_NEAR(decodes[0].offset_hz, 1100, 1);
  }
}

TEST(survives_silence) {
  check_survives([](Air&) {}, 0);
}

TEST(survives_clipping) {
  check_survives([](Air& air) {
    for (float& sample : air.audio) sample = std::clamp(100 * sample, -1.0f, 1.0f);
  });
}

TEST(survives_a_steady_carrier_on_its_tones) {
  check_survives([](Air& air) { air.add_carrier(1100 + air.mode.tone_spacing_hz(), 1); });
}

TEST(survives_a_clean_carrier_and_a_dc_offset) {
  check_survives(
      [](Air& air) {
        air.add_carrier(2000, 5);
        for (float& sample : air.audio) sample += 2;
      },
      0);
}

TEST(survives_impulse_noise) {
  check_survives([](Air& air) {
    for (std::size_t n = 0; n < air.audio.size(); n += static_cast<std::size_t>(air.uniform(100, 2000))) {
      air.audio[n] = 3000 * air.normal();
    }
  });
}

TEST(survives_samples_that_are_not_numbers) {
  check_survives([](Air& air) {
    const float junk[] = {kNan, kInfinity, -kInfinity, 3e38f, 1e-44f};
    for (std::size_t n = 0; n < air.audio.size(); n += 997) air.audio[n] = junk[n % 5];
    std::fill_n(air.audio.begin() + 20000, 2000, kNan);
  });
}

TEST(survives_missing_audio) {
  check_survives([](Air& air) {
    for (int symbol = 0; symbol < 70; symbol += 20) {
      std::fill_n(air.audio.begin() + symbol * air.mode.symbol_samples, 4 * air.mode.symbol_samples, 0.0f);
    }
    air.audio.resize(kSampleRateHz / 2 + (air.mode.symbol_count - 8) * air.mode.symbol_samples);
  });
}

TEST(survives_any_scale) {
  for (const float scale : {1e-20f, 1e20f}) {
    check_survives([&](Air& air) {
      for (float& sample : air.audio) sample *= scale;
    });
  }
}

TEST(survives_a_radio_s_filter) {
  check_survives([](Air& air) {
    constexpr int kHalf = 40;
    float taps[2 * kHalf + 1];
    for (int i = -kHalf; i <= kHalf; i++) {
      const auto low_pass = [&](float hz) {
        return i ? std::sin(6.2831853f * hz * i / kSampleRateHz) / (3.1415927f * i) : 2 * hz / kSampleRateHz;
      };
      taps[i + kHalf] = (low_pass(2700) - low_pass(300)) * std::pow(std::cos(1.5707963f * i / kHalf), 4.0f);
    }
    for (std::size_t n = 0; n + 2 * kHalf < air.audio.size(); n++) {
      float sum = 0;
      for (int i = 0; i <= 2 * kHalf; i++) sum += taps[i] * air.audio[n + i];
      air.audio[n] = sum;
    }
  });
}

TEST(costas_arrays_around_random_tones_give_no_decode) {
  for (const Mode name : kModes) {
    Air air(name, 22);
    for (int i = 0; i < 16; i++) {
      Tones tones = tones_of(air.mode, Codeword{});
      for (int n = 0; n < air.mode.data_symbols(); n++) {
        tones[air.mode.data_position(n)] = static_cast<std::uint8_t>(air.uniform(0, air.mode.tone_count));
      }
      air.send_tones({air.uniform(300, 2700), air.uniform(0, 0.5f), air.uniform(-24, 0) + penalty_db(name), 0.3f},
                     tones);
    }
    air.send_tones({2900, 0, 0}, tones_of(air.mode, Codeword{}));
    CHECK(air.decode().empty());
  }
}

TEST(windows_of_any_length_and_senseless_requests_do_no_harm) {
  for (const std::size_t count : {0, 1, 100, 9000, 200000}) {
    Air air(Mode::ft2, 23);
    air.audio.resize(count, 0.5f);
    CHECK(air.decode().empty());
  }
  for (const float junk : {kNan, kInfinity, -kInfinity, 1e30f, -1e30f, -1.0f, 5990.0f}) {
    for (int field = 0; field < 4; field++) {
      Air air(Mode::ft2, 24);
      air.request.depth = Depth::fast;
      if (field == 0) air.request.start_s = junk;
      if (field == 1) air.request.priority_hz = junk;
      if (field == 2) air.request.offset_hz = {-junk, junk};
      if (field == 3) air.request.dt_s = Range{-junk, junk};
      CHECK(air.decode().empty());
    }
  }
}

TEST(damaged_priors_are_ignored_or_harmless) {
  const auto word = [](float number) {
    std::uint32_t bits;
    std::memcpy(&bits, &number, sizeof bits);
    return bits;
  };
  // clang-format off
  const std::uint32_t words[] = {
      2,                                                                          // The version.
      1, 3, 13, 2, 5, 900, word(0.5f), word(0.5f),                                // A field.
      2, word(1), 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0,                             // A form for any payload,
         word(9), 0, word(1100), 0, word(5), word(1), 0, 0xff, 0, 0, 0x12, 0, 1,  // and one with a place.
      1, 0x12345678, 0, 0, word(2000), word(0.2f),                                // A known signal.
      7, word(3), word(0.1f), 1, 2, 29, 29, word(10)};                            // The slot, and a sequel.
  // clang-format on
  std::vector<std::uint8_t> valid(sizeof words);
  std::memcpy(valid.data(), words, sizeof words);
  const Priors priors = parse_priors(valid);
  CHECK(priors.fields.size() == 1 && priors.forms.size() == 2 && priors.places.size() == 1 && priors.known.size() == 1);
  CHECK(priors.sequels.slot == 7 && priors.sequels.kinds.size() == 1);

  Air air(Mode::ft2, 25);
  const Payload payload = air.send({1100, 0, -5});
  air.request.priority_hz = 1100, air.request.priority_only = true, air.request.depth = Depth::fast;
  for (int trial = 0; trial < 3000; trial++) {
    std::vector<std::uint8_t> bytes = valid;
    for (int i = 0; i <= trial % 3; i++) {
      bytes[static_cast<std::size_t>(air.uniform(0, bytes.size() - 0.5f))] =
          static_cast<std::uint8_t>(air.uniform(0, 255.5f));
    }
    if (trial % 10 == 9) bytes.resize(trial % bytes.size());
    CHECK(!parse_priors(bytes).forms.empty());
    if (trial >= 60) continue;
    air.request.priors = bytes;
    for (const Decode& decode : air.decode()) CHECK(decode.payload == payload);
  }
}

}  // namespace hamdigi::test
