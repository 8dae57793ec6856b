#pragma once

#include <array>
#include <cstdint>

namespace hamdigi {

enum class Mode { ft8, ft4, ft2 };

constexpr int kSampleRateHz = 12000;
constexpr int kMaxTones = 8;
constexpr int kMaxSymbols = 103;
constexpr int kMaxSyncBlocks = 4;
constexpr int kMaxSyncSymbols = 21;
/// DT is zero when the first sync symbol begins this far into the slot.
constexpr float kFirstSyncS = 0.5f;

/// The steepest drift of one signal that is followed, as on 6 m and 2 m.
constexpr float kMaxDriftHzPerS = 1.0f;

/// The 77 bits of a message, first bit highest, unscrambled. The last three bits of the last byte are zero.
using Payload = std::array<std::uint8_t, 10>;
/// The tone of each sync and data symbol; `ModeSpec::symbol_count` of them are in use.
using Tones = std::array<std::uint8_t, kMaxSymbols>;

/// One row of the mode table. No stage of the decoder branches on the mode: each reads its row.
struct ModeSpec {
  float slot_s;
  int symbol_samples;  // At `kSampleRateHz`.
  int tone_count;
  int bits_per_symbol;
  int symbol_count;  // Sync and data symbols, without ramps.
  int ramp_symbols;  // Extra symbols at each end of the waveform.
  float bt;          // Bandwidth-time product of the Gaussian filter.
  bool scrambled;
  float min_dt_s, max_dt_s;  // Where stations that keep to the slots are looked for.
  int sync_blocks;
  int sync_length;                  // Symbols in each Costas array.
  const std::uint8_t* sync_starts;  // The first symbol of each array.
  const std::uint8_t* sync_tones;   // The arrays, one after the other.
  const std::uint8_t* gray;         // The tone for each value of a symbol's bits.

  [[nodiscard]] float symbol_s() const { return static_cast<float>(symbol_samples) / kSampleRateHz; }
  [[nodiscard]] float tone_spacing_hz() const { return static_cast<float>(kSampleRateHz) / symbol_samples; }
  [[nodiscard]] int sync_symbols() const { return sync_blocks * sync_length; }
  [[nodiscard]] int data_symbols() const { return symbol_count - sync_symbols(); }
  [[nodiscard]] float middle_symbol() const { return 0.5f * static_cast<float>(symbol_count - 1); }
  [[nodiscard]] float middle_tone() const { return 0.5f * static_cast<float>(tone_count - 1); }
  /// `kMaxDriftHzPerS` in tone spacings per symbol.
  [[nodiscard]] float max_drift() const { return kMaxDriftHzPerS * symbol_s() * symbol_s(); }
  /// Where in the frame `sync_tones[index]` is sent.
  [[nodiscard]] int sync_position(int index) const { return sync_starts[index / sync_length] + index % sync_length; }
  /// Where in the frame data symbol `index` is sent: a Costas array precedes every 29 of them.
  [[nodiscard]] int data_position(int index) const { return index + sync_length * (1 + index / 29); }
};

[[nodiscard]] const ModeSpec& mode_spec(Mode mode);

}  // namespace hamdigi
