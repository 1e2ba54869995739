<resources>
    <color name="accent">#04B6B1</color>
    <color name="window_background">#071316</color>
</resources>
