<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ceremony">#08303D</color>
    <color name="ink">#10242B</color>
    <color name="stale">#BCC4C6</color>
    <color name="alarm_fill">#C0201A</color>
    <color name="on_alarm">#FFFFFF</color>
    <color name="panel">#FFFFFF</color>
    <color name="text">#10242B</color>
    <color name="secondary">#4C5F66</color>
    <color name="action">#0A6580</color>
</resources>
