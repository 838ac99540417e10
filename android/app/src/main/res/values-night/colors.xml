<resources>
    <color name="page">#0D0D0D</color>
</resources>
