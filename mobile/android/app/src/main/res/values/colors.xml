<resources>
    <!-- The values of packages/theme/src/colors.ts. -->
    <color name="brand">#0F766E</color>
    <color name="accent">#0F766E</color>
    <color name="window_background">#F8F9FB</color>
</resources>
