#include "decoder.h"

#include <algorithm>

#include "pipeline.h"

namespace hamdigi {

struct Decoder::Workspace {
  FftPlans plans;
  Traces traces;
};

Decoder::Decoder() : workspace_(std::make_unique<Workspace>()) {}
Decoder::~Decoder() = default;

bool Decoder::decode(const float* samples, std::size_t count, const DecodeRequest& request,
                     const DecodeHandler& on_decode) {
  const ModeSpec& mode = mode_spec(request.mode);
  const auto max_count = static_cast<std::size_t>(kMaxWindowSlots * mode.slot_s * kSampleRateHz);
  Window window(mode, samples, std::min(count, max_count), workspace_->plans);
  // The pipeline's tables would crowd the small stack of a phone's worker thread.
  return window.is_silent() || std::make_unique<Pipeline>(window, request, workspace_->traces, on_decode)->run();
}

}  // namespace hamdigi
