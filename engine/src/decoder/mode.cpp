#include "mode.h"

#include "tables.h"

namespace hamdigi {

const ModeSpec& mode_spec(Mode mode) {
  using namespace tables;
  // clang-format off
  static constexpr ModeSpec kModes[] = {
      // slot  samples tones bits symbols ramp BT scrambled DT range    sync
      {15.0f,  1920,   8,    3,   79,     0,   2, false,    -2.5f, 3.5f, 3, 7, kSyncStarts8, kSyncTones8, kGray8},
      {7.5f,   576,    4,    2,   103,    1,   1, true,     -1.0f, 1.2f, 4, 4, kSyncStarts4, kSyncTones4, kGray4},
      {3.75f,  288,    4,    2,   103,    1,   1, true,     -1.0f, 1.0f, 4, 4, kSyncStarts4, kSyncTones4, kGray4},
  };
  // clang-format on
  return kModes[static_cast<int>(mode)];
}

}  // namespace hamdigi
