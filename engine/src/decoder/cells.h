#pragma once

#include <array>
#include <optional>

#include "pilots.h"

namespace hamdigi {

/// The samples in a symbol of the band from which cells are measured.
constexpr int kCellSamples = 16;

/// A number for each tone of each symbol of a frame.
using ToneTable = std::array<std::array<float, kMaxTones>, kMaxSymbols>;

/// One candidate's tone cells, with phase continuous from symbol to symbol, so that a cell holds
/// `gain[n] * (tone == sent[n]) + noise`. Powers are in units of the noise in an undisturbed cell.
struct Cells {
  ToneTable re, im;
  ToneTable weight;  // One over each cell's noise and interference; 0 where there is no audio.
  float unit;        // The amplitude in the band that counts as 1.
  float signal_power;
  float disturbance;  // The share of the cells' weight that interference has taken.

  [[nodiscard]] Complex at(int symbol, int tone) const { return {re[symbol][tone], im[symbol][tone]}; }
  [[nodiscard]] ComplexVec from(int symbol, int tone) const {
    return {load(&re[symbol][tone]), load(&im[symbol][tone])};
  }
};

/// What a cell far above the signal's level is taken for.
enum class LoudCells {
  interference,  // Right under a stronger neighbour.
  signal,        // Right for a signal that fades deeply, or lies among its equals.
};

/// A run of a frame's symbols.
struct Span {
  int first = 0, end = kMaxSymbols;
};

/// The rounded corners of the waveform spill into the other tones, which caps the SNR that a cell can show.
constexpr float kMaxSignalPower = 50.0f;  // Flat.

/// What is assumed about all else in a candidate's cells.
struct Surroundings {
  LoudCells loud = LoudCells::interference;
  float max_signal_power = kMaxSignalPower;
  /// The symbols in which the signal is on the air. The others count as not heard.
  Span span{};
  /// The power that other signals leave in each cell, on the band's scale, where that is known.
  const ToneTable* leftover = nullptr;
};

/// Cuts out the band around a candidate, for `measure_cells`, and takes its drift out.
void extract_candidate(const Window& window, Position at, float drift, Baseband& out);

void measure_cells(const Window& window, const Baseband& band, Position at, const Surroundings& surroundings,
                   Cells& out);

/// For a transmitter that was keyed late or halted: the symbols in which the signal is about as loud as its loudest
/// Costas array. Nothing, if those are nearly all or too few to hold a message.
[[nodiscard]] std::optional<Span> keyed_span(const ModeSpec& mode, const Cells& cells);

/// How likely each tone is from the cells' powers alone. Pilots get their known tones.
void guess_tones(const ModeSpec& mode, const Cells& cells, const Pilots& pilots, ToneTable& probability);

/// The log-odds, from the cells' powers alone, that the sync symbols hold the Costas arrays and not random tones.
[[nodiscard]] float sync_log_odds(const ModeSpec& mode, const Cells& cells);

}  // namespace hamdigi
