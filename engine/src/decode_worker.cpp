#include "decode_worker.h"

#include <exception>
#include <utility>

namespace hamdigi {

DecodeWorker::~DecodeWorker() {
  {
    const std::lock_guard lock(mutex_);
    closing_ = true;
  }
  changed_.notify_one();
  if (thread_.joinable()) thread_.join();
}

void DecodeWorker::submit(DecodeJob job) {
  if (!thread_.joinable()) thread_ = std::thread([this] { run(); });
  {
    const std::lock_guard lock(mutex_);
    jobs_.push_back(std::move(job));
  }
  changed_.notify_one();
}

std::optional<DecodeJob> DecodeWorker::wait_for_job() {
  std::unique_lock lock(mutex_);
  changed_.wait(lock, [this] { return closing_ || !jobs_.empty(); });
  if (closing_) return std::nullopt;
  DecodeJob job = std::move(jobs_.front());
  jobs_.pop_front();
  return job;
}

void DecodeWorker::run() {
  std::optional<Decoder> decoder;
  while (auto job = wait_for_job()) {
    job->request.should_stop = [&] {
      return closing_ || job->id <= cancelled_through_ || std::chrono::steady_clock::now() >= job->deadline;
    };
    JobOutcome outcome = JobOutcome::cut;
    try {
      if (!decoder) decoder.emplace();
      if (!job->request.should_stop() &&
          decoder->decode(job->samples.data(), job->samples.size(), job->request, job->on_decode)) {
        outcome = JobOutcome::finished;
      }
    } catch (const std::exception&) {
      // Running out of memory must cost one slot, not the app.
      decoder.reset();
      outcome = JobOutcome::failed;
    }
    job->on_end(outcome);
  }
}

}  // namespace hamdigi
