<resources>
    <!-- These values and those in values-night mirror src/theme/colors.ts. -->
    <color name="page">#F6F6F7</color>
    <color name="accent">#D42F0E</color>
    <color name="ic_launcher_background">#1C2430</color>
</resources>
