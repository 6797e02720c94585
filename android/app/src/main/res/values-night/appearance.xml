<resources>
  <color name="page_background">#1C1C1E</color>
  <color name="accent">#55A7FF</color>
  <bool name="has_light_system_bars">false</bool>
</resources>
