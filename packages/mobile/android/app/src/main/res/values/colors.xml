<resources>
    <color name="accent">#0761E0</color>
    <color name="ground">#FCFCFC</color>
    <color name="icon_ground">#0761E0</color>
</resources>
