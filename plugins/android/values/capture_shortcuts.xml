<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="capture_short_label">Capture</string>
  <string name="capture_long_label">Capture a reference</string>
  <string-array name="capture_query_patterns">
    <item>capture a reference</item>
    <item>capture a reference (for|in|into) $project</item>
  </string-array>
</resources>
