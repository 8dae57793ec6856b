#pragma once

#include <atomic>
#include <chrono>
#include <condition_variable>
#include <cstdint>
#include <deque>
#include <mutex>
#include <optional>
#include <thread>
#include <vector>

#include "decoder/decoder.h"

namespace hamdigi {

enum class JobOutcome { finished, cut, failed };

struct DecodeJob {
  std::int64_t id;
  std::vector<float> samples;
  DecodeRequest request;
  std::chrono::steady_clock::time_point deadline;
  // Both are called on the worker thread.
  DecodeHandler on_decode;
  std::function<void(JobOutcome)> on_end;
};

/// Runs decode jobs one after another on a thread of its own, which starts with the first job.
class DecodeWorker {
 public:
  /// Cuts the running job short, drops the waiting ones and joins the thread.
  ~DecodeWorker();

  void submit(DecodeJob job);
  void cancel_through(std::int64_t job_id) { cancelled_through_ = job_id; }

 private:
  void run();
  std::optional<DecodeJob> wait_for_job();

  std::mutex mutex_;
  std::condition_variable changed_;
  std::deque<DecodeJob> jobs_;
  std::atomic<bool> closing_{false};
  std::atomic<std::int64_t> cancelled_through_{-1};
  std::thread thread_;
};

}  // namespace hamdigi
