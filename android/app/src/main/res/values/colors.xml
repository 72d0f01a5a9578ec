<resources>
    <color name="icon_background">#1A2151</color>
    <color name="page">#F8F9FC</color>
    <!-- One colour for both themes, since the app's theme can differ from the system's. -->
    <color name="text_handles">#5F8F1A</color>
</resources>
