<resources>
  <string name="app_name" translatable="false">Sayleaf</string>
  <string name="share_target_label">Transcribe</string>
</resources>
