<resources>
  <color name="page_background">#F2F2F7</color>
  <color name="accent">#0063D0</color>
  <bool name="has_light_system_bars">true</bool>
</resources>
