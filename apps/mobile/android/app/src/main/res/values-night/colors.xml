<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="panel">#15242A</color>
    <color name="text">#EEF2EE</color>
    <color name="secondary">#A2B3B7</color>
    <color name="action">#6FD0E6</color>
</resources>
