<resources>
    <color name="icon_background">#1E3A8A</color>
</resources>
