<resources>
    <color name="accent">#409CFF</color>
    <color name="ground">#1C1C1E</color>
</resources>
