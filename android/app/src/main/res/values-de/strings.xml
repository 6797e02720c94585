<resources>
  <string name="share_target_label">Transkribieren</string>
</resources>
