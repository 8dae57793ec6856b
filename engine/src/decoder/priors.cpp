#include "priors.h"

#include <algorithm>
#include <cstring>
#include <functional>

#include "code.h"

namespace hamdigi {

namespace {

constexpr std::uint32_t kVersion = 2;
constexpr std::uint32_t kMaxFields = 32, kMaxFieldBits = 29, kMaxValues = 1 << 16, kMaxForms = 4096, kMaxKnown = 256;
constexpr std::uint32_t kMaxSequels = 16, kMaxSlotsLater = 16;
constexpr float kMaxHz = kSampleRateHz / 2, kMaxS = 100;

/// Reads little-endian words, as every target stores them. After a failure it gives zeros.
class Reader {
 public:
  explicit Reader(const std::vector<std::uint8_t>& bytes) : bytes_(bytes) {}

  [[nodiscard]] bool succeeded() const { return ok_ && next_ == bytes_.size(); }
  void require(bool condition) { ok_ = ok_ && condition; }

  std::uint32_t integer(std::uint32_t max) {
    const auto value = raw<std::uint32_t>();
    require(value <= max);
    return ok_ ? value : 0;
  }

  float number(float min, float max) {
    const auto value = raw<float>();
    require(value >= min && value <= max);
    return ok_ ? value : 0;
  }

  Payload payload() {
    const auto value = raw<Payload>();
    raw<std::uint16_t>();
    return value;
  }

 private:
  template <typename T>
  T raw() {
    T value{};
    require(bytes_.size() - next_ >= sizeof value);
    if (!ok_) return value;
    std::memcpy(&value, &bytes_[next_], sizeof value);
    next_ += sizeof value;
    return value;
  }

  const std::vector<std::uint8_t>& bytes_;
  std::size_t next_ = 0;
  bool ok_ = true;
};

Field read_field(Reader& in) {
  Field field;
  field.first_bit = static_cast<int>(in.integer(kPayloadBits));
  field.width = static_cast<int>(in.integer(kMaxFieldBits));
  in.require(field.width > 0 && field.first_bit + field.width <= kPayloadBits);
  field.values.resize(in.integer(kMaxValues));
  field.probabilities.resize(field.values.size());
  for (auto& value : field.values) value = in.integer((1u << field.width) - 1);
  for (auto& probability : field.probabilities) probability = in.number(1e-12f, 1);
  in.require(std::adjacent_find(field.values.begin(), field.values.end(), std::greater_equal<>()) ==
             field.values.end());
  return field;
}

Form read_form(Reader& in, std::size_t field_count) {
  Form form;
  form.weight = in.number(1e-12f, 1e6f);
  form.caution = in.number(0, 100);
  form.place = {in.number(0, kMaxHz), in.number(-kMaxS, kMaxS), in.number(0, kMaxHz), in.number(0, kMaxS)};
  form.mask = in.payload();
  form.bits = in.payload();
  form.fields = in.integer(static_cast<std::uint32_t>((std::uint64_t{1} << field_count) - 1));
  form.mask.back() &= 0xf8;
  return form;
}

Sequels read_sequels(Reader& in) {
  Sequels sequels;
  sequels.slot = in.integer(UINT32_MAX);
  sequels.reach_hz = in.number(0, kMaxHz);
  sequels.reach_s = in.number(0, kMaxS);
  sequels.kinds.resize(in.integer(kMaxSequels));
  for (Sequel& kind : sequels.kinds) {
    kind.slots_later = in.integer(kMaxSlotsLater);
    kind.first_bit = static_cast<int>(in.integer(kCodeBits));
    kind.width = static_cast<int>(in.integer(kCodeBits));
    kind.weight = in.number(1e-12f, 1e6f);
    in.require(kind.slots_later > 0 && kind.first_bit + kind.width <= kCodeBits);
  }
  return sequels;
}

}  // namespace

Priors parse_priors(const std::vector<std::uint8_t>& bytes) {
  Reader in(bytes);
  in.require(in.integer(kVersion) == kVersion);
  Priors priors;
  priors.fields.resize(in.integer(kMaxFields));
  for (Field& field : priors.fields) field = read_field(in);
  priors.forms.resize(in.integer(kMaxForms));
  for (Form& form : priors.forms) form = read_form(in, priors.fields.size());
  priors.known.resize(in.integer(kMaxKnown));
  for (KnownSignal& signal : priors.known) signal = {in.payload(), in.number(0, kMaxHz), in.number(-kMaxS, kMaxS)};
  priors.sequels = read_sequels(in);

  if (!in.succeeded()) priors = {};
  for (const Field& field : priors.fields) priors.tables.emplace_back(field);
  if (priors.forms.empty()) priors.forms.emplace_back();
  for (const Form& form : priors.forms) {
    const bool is_repeat =
        !priors.places.empty() && std::memcmp(&priors.places.back(), &form.place, sizeof(Place)) == 0;
    if (!form.place.is_everywhere() && !is_repeat) priors.places.push_back(form.place);
  }
  return priors;
}

}  // namespace hamdigi
