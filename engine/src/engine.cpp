// The messages that JavaScript may send, one handler each. core/receiver/engine.js describes their fields.
// A message with a `callId` gets one "answer" or "failed" with the same id; "decoded" messages precede a decode's.
#include "engine.h"

#include <algorithm>
#include <utility>

#include "audio/audio_buffer.h"
#include "audio/level_meter.h"
#include "audio/mixer.h"
#include "audio/spectrum.h"
#include "decode_worker.h"

namespace hamdigi {
namespace {

using Clock = std::chrono::steady_clock;

constexpr double kMaxHz = kSampleRateHz / 2;
constexpr double kMaxWindowS = 30;

Mode mode_of(const Message& message) { return static_cast<Mode>(message.whole("mode", 0, 2)); }

std::vector<float> samples_of(const Message& message) {
  if (message.whole("sampleBytes") == sizeof(float)) {
    auto samples = message.values<float>();
    // One sample that is not a number would spread through the filters. Float files may exceed full scale.
    for (float& sample : samples) sample = std::abs(sample) <= 0x1p31f ? sample : 0;
    return samples;
  }
  std::vector<float> samples(message.bytes.size() / sizeof(std::int16_t));
  for (std::size_t i = 0; i < samples.size(); i++) {
    std::int16_t pcm;
    std::memcpy(&pcm, &message.bytes[i * sizeof pcm], sizeof pcm);
    samples[i] = pcm / 32768.0f;
  }
  return samples;
}

DecodeRequest request_of(const Message& message) {
  DecodeRequest request;
  request.mode = mode_of(message);
  request.depth = static_cast<Depth>(message.whole("depth", 0, 2));
  request.start_s = static_cast<float>(message.whole("from", -kMaxWindowS * kSampleRateHz, 0)) / kSampleRateHz;
  if (message.has("minDtSec")) {
    const float min_dt_s = message.real("minDtSec", -kMaxWindowS, kMaxWindowS);
    request.dt_s = Range{min_dt_s, message.real("maxDtSec", min_dt_s, kMaxWindowS)};
  }
  if (message.has("priorityHz")) request.priority_hz = message.real("priorityHz", 0, kMaxHz);
  request.priority_only = message.has("priorityOnly") && message.whole("priorityOnly") != 0;
  request.priors = message.bytes;
  return request;
}

audio::BandSignal signal_of(const Message& message, std::int64_t position) {
  const ModeSpec& mode = mode_spec(mode_of(message));
  const auto& tones = message.bytes;
  if (tones.size() != static_cast<std::size_t>(mode.symbol_count) ||
      *std::max_element(tones.begin(), tones.end()) >= mode.tone_count) {
    throw std::invalid_argument(message.name + ": the tones do not fit the mode");
  }
  audio::Fading fading;
  if (message.has("fadeDb")) {
    fading = {message.real("fadeDb", 0, 60), message.real("fadeHz", 0, 10), message.real("fadePhase", 0, 1)};
  }
  return {mode, tones.data(), message.real("offsetHz", 0, kMaxHz), position, message.real("amplitude", 0, 1), fading};
}

Message answer_to(const Message& call, std::map<std::string, double> fields, std::vector<std::uint8_t> bytes = {}) {
  fields["callId"] = static_cast<double>(call.whole("callId"));
  return {"answer", std::move(fields), std::move(bytes)};
}

}  // namespace

class Engine::Handlers {
 public:
  explicit Handlers(Post post) : post_(std::move(post)) {}

  void write_audio(const Message& message) {
    const audio::Stream stream{message.whole("origin"), static_cast<int>(message.whole("rateHz", 6000, 384000))};
    const std::int64_t first_sample = message.whole("firstSample", 0);
    auto samples = samples_of(message);
    if (message.has("noiseRms")) audio::add_noise(samples, first_sample, 0, message.real("noiseRms", 0, 1));
    audio_.write(stream, first_sample, samples);
    meter_.add(samples);
  }

  void measure(const Message& message) {
    if (!spectrum_) spectrum_.emplace();
    const auto row = spectrum_->row(
        audio_.read(message.whole("endPosition") - audio::Spectrum::kSamples, audio::Spectrum::kSamples));
    const audio::Level level = meter_.take();
    post_(answer_to(
        message,
        {{"maxHz", audio::Spectrum::kMaxHz}, {"rms", level.rms}, {"peak", level.peak}, {"clipped", level.clipped}},
        row));
  }

  void decode(const Message& message) {
    const auto asked = Clock::now();
    DecodeJob job;
    job.id = message.whole("jobId", 0);
    job.request = request_of(message);
    const std::int64_t from = message.whole("from");
    const std::int64_t to = message.whole("to", 1, kMaxWindowS * kSampleRateHz);
    job.samples = audio_.read(message.whole("position") + from, to - from);
    job.deadline = message.has("budgetMs") ? asked + std::chrono::milliseconds(message.whole("budgetMs", 0, 1e9))
                                           : Clock::time_point::max();
    job.on_decode = [this, id = static_cast<double>(job.id)](const Decode& found) {
      post_({"decoded",
             {{"jobId", id}, {"snrDb", found.snr_db}, {"dtSec", found.dt_s}, {"offsetHz", found.offset_hz}},
             bytes_of(found.payload)});
    };
    job.on_end = [this, asked, answer = answer_to(message, {})](JobOutcome outcome) mutable {
      if (outcome == JobOutcome::failed) answer.name = "failed";
      answer.fields["cut"] = outcome == JobOutcome::cut;
      answer.fields["elapsedMs"] = std::chrono::duration<double, std::milli>(Clock::now() - asked).count();
      post_(answer);
    };
    worker_.submit(std::move(job));
  }

  void cancel(const Message& message) { worker_.cancel_through(message.whole("jobId")); }

  void add_signal(const Message& message) { signals_.push_back(signal_of(message, message.whole("position"))); }

  void clear_signals(const Message&) { signals_.clear(); }

  void mix(const Message& message) {
    const std::int64_t position = message.whole("position");
    const std::int64_t count = message.whole("count", 0, audio::AudioBuffer::kCapacity);
    const auto seed = static_cast<std::uint64_t>(message.whole("seed"));
    std::vector<float> samples(static_cast<std::size_t>(count));
    audio::add_noise(samples, position, seed, message.real("noiseRms", 0, 1));
    for (const audio::BandSignal& signal : signals_) signal.add_to(samples, position);
    const auto is_over = [&](const audio::BandSignal& signal) { return signal.end() <= position + count; };
    signals_.erase(std::remove_if(signals_.begin(), signals_.end(), is_over), signals_.end());
    post_(answer_to(message, {}, bytes_of(audio::to_pcm(samples))));
  }

  void render(const Message& message) {
    const audio::BandSignal signal = signal_of(message, 0);
    std::vector<float> samples(static_cast<std::size_t>(signal.end()));
    signal.add_to(samples, 0);
    post_(answer_to(message, {}, bytes_of(audio::to_pcm(samples))));
  }

 private:
  Post post_;
  audio::AudioBuffer audio_;
  audio::LevelMeter meter_;
  std::optional<audio::Spectrum> spectrum_;
  std::vector<audio::BandSignal> signals_;
  DecodeWorker worker_;  // Last, so that its thread has ended before `post_` goes.
};

Engine::Engine(Post post) : handlers_(std::make_unique<Handlers>(std::move(post))) {}
Engine::~Engine() = default;

void Engine::receive(const Message& message) {
  static constexpr std::pair<const char*, void (Handlers::*)(const Message&)> kHandlers[] = {
      {"writeAudio", &Handlers::write_audio},
      {"measure", &Handlers::measure},
      {"decode", &Handlers::decode},
      {"cancel", &Handlers::cancel},
      {"addSignal", &Handlers::add_signal},
      {"clearSignals", &Handlers::clear_signals},
      {"mix", &Handlers::mix},
      {"render", &Handlers::render},
  };
  for (const auto& [name, handler] : kHandlers) {
    if (message.name == name) return ((*handlers_).*handler)(message);
  }
  throw std::invalid_argument("the engine knows no message " + message.name);
}

}  // namespace hamdigi
